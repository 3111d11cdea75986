import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);

/**
 * Returns the station's wall-clock reading at `time`, for formatting only. It is computed in UTC,
 * because dayjs's own offset support depends on the phone's time zone.
 */
export function toStationTime(time: string | number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(time).add(utcOffsetMinutes, 'minute');
}

/** Formats an offset as `+03:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return sign + toStationTime(0, Math.abs(utcOffsetMinutes)).format('HH:mm');
}
