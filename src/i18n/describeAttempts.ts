import type { Delay } from '../domain/delay';
import { toStationTime } from '../domain/stationTime';
import type { Translation } from '.';

/** Returns a sentence with the attempt count and the next attempt's time, or null for a hold. */
export function describeAttempts(
  { attempts, nextAttemptAt }: Delay,
  utcOffsetMinutes: number,
  t: Translation,
): string | null {
  if (attempts === 0 || nextAttemptAt === null) return null;
  return t.inspection.attempts(
    attempts,
    t.format.time(toStationTime(nextAttemptAt, utcOffsetMinutes)),
  );
}
