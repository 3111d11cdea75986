import type { Schemas } from '../api/types';

/** Stops the whole queue. */
export type QueueHold = 'signedOut' | 'offline' | 'wifiOnly' | 'serverUnreachable';

export type DelayReason =
  | QueueHold
  | Schemas['DeliveryDelayReason']
  | 'subscriptionExpired'
  | 'storageLimitReached'
  | 'notStationMember'
  | 'otherPhone'
  | 'transferFailed'
  | 'fileDamaged';

/** Why a photo is not moving, on either hop. A hold has no attempts. */
export interface Delay {
  reason: DelayReason;
  attempts: number;
  nextAttemptAt: string | null;
}

const MINUTE_MS = 60_000;
const MAX_BACKOFF_MS = 16 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/** These need a person, so they are an error at once. */
const FAILURE_REASONS: DelayReason[] = [
  'relinkCloud',
  'cloudFull',
  'cloudUploadLimit',
  'driveRejected',
  'fileDamaged',
];

export function isFailure({ reason, attempts }: Delay): boolean {
  return attempts >= MAX_ATTEMPT_COUNT || FAILURE_REASONS.includes(reason);
}

/** Returns a delay that no timer ends. */
export function createIndefiniteDelay(reason: DelayReason): Delay {
  return { reason, attempts: 0, nextAttemptAt: null };
}

/** Returns a hold that the server imposed; the queue asks again each minute. */
export function createServerHold(reason: DelayReason, now: number): Delay {
  return { reason, attempts: 0, nextAttemptAt: new Date(now + MINUTE_MS).toISOString() };
}

/** The backoff is 1, 2, 4, 8 and then always 16 minutes. */
export function addFailedAttempt(previous: Delay | null, now: number): Delay {
  const previousAttempts = previous?.attempts ?? 0;
  const backoffMs = Math.min(2 ** previousAttempts * MINUTE_MS, MAX_BACKOFF_MS);
  return {
    reason: 'transferFailed',
    attempts: previousAttempts + 1,
    nextAttemptAt: new Date(now + backoffMs).toISOString(),
  };
}

/** Returns the wait before the next attempt: 0 when it is due, and Infinity when none is planned. */
export function getRemainingDelayMs(delay: Delay | null, now: number): number {
  if (!delay) return 0;
  if (!delay.nextAttemptAt) return Infinity;
  const remainingMs = Date.parse(delay.nextAttemptAt) - now;
  // A longer wait means that the phone's clock has been set back.
  return remainingMs > MAX_BACKOFF_MS ? 0 : Math.max(remainingMs, 0);
}
