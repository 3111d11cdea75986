import 'dayjs/locale/ru';

import { createFormat } from '../../createFormat';

export const format = createFormat({
  locale: 'ru',
  compactDayPattern: 'DD.MM',
  byteUnits: ['КБ', 'МБ', 'ГБ', 'ТБ'],
  units: { meters: 'м', kilometers: 'км', minutes: 'мин', hours: 'ч' },
});
