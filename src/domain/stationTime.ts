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

/** Returns the number of the station's calendar day that contains `timeMs`, counted from 1970. */
export function getDayNumber(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor((timeMs / 60_000 + utcOffsetMinutes) / (24 * 60));
}

/** Formats an offset as `+03:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return sign + toStationTime(0, Math.abs(utcOffsetMinutes)).format('HH:mm');
}
