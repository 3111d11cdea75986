import type { Dayjs } from 'dayjs';

interface FormatConventions {
  locale: string;
  /** A dayjs pattern for the shortest unambiguous day and month. */
  compactDayPattern: string;
  byteUnits: [kilobytes: string, megabytes: string, gigabytes: string, terabytes: string];
  units: Record<'meters' | 'kilometers' | 'minutes' | 'hours', string>;
}

/** Each `Dayjs` argument comes from `toStationTime`. */
export interface Format {
  /** 14:05 */
  time(time: Dayjs): string;
  /** 9 January */
  day(time: Dayjs): string;
  /** 9 Jan */
  shortDay(time: Dayjs): string;
  /** 9 January 2027 */
  date(time: Dayjs): string;
  /** 09.01, 14:05 */
  dayAndTime(time: Dayjs): string;
  byteCount(byteCount: number): string;
  distance(meters: number): string;
  duration(minutes: number): string;
  price(kopecks: number): string;
}

export function createFormat({
  locale,
  compactDayPattern,
  byteUnits,
  units,
}: FormatConventions): Format {
  const formatQuantity = (
    value: number,
    unit: string,
    maximumFractionDigits = value < 10 ? 1 : 0,
  ): string => `${value.toLocaleString(locale, { maximumFractionDigits })}\u00a0${unit}`;

  return {
    time: (time) => time.format('HH:mm'),
    day: (time) => time.locale(locale).format('D MMMM'),
    shortDay: (time) => time.locale(locale).format('D MMM'),
    date: (time) => time.locale(locale).format('D MMMM YYYY'),
    dayAndTime: (time) => time.format(`${compactDayPattern}, HH:mm`),
    byteCount(byteCount) {
      const exponent = Math.min(
        Math.max(Math.floor(Math.log2(byteCount) / 10), 1),
        byteUnits.length,
      );
      return formatQuantity(byteCount / 1024 ** exponent, byteUnits[exponent - 1]!);
    },
    distance: (meters) =>
      meters < 1000
        ? formatQuantity(meters, units.meters, 0)
        : formatQuantity(meters / 1000, units.kilometers),
    duration: (minutes) =>
      minutes < 120
        ? formatQuantity(minutes, units.minutes, 0)
        : formatQuantity(minutes / 60, units.hours),
    price: (kopecks) => formatQuantity(kopecks / 100, '₽', 2),
  };
}
