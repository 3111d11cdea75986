import { createFormat } from '../../createFormat';

export const format = createFormat({
  locale: 'en',
  compactDayPattern: 'D MMM',
  byteUnits: ['KB', 'MB', 'GB', 'TB'],
  units: { meters: 'm', kilometers: 'km', minutes: 'min', hours: 'h' },
});
