import type { Station } from '../api/types';

const DAY_MS = 24 * 60 * 60_000;
export const TRIAL_DAY_COUNT = 30;
/** In the last days of a period, the app reminds the user to renew. */
export const REMINDER_DAY_COUNT = 7;

export interface AccessPeriod {
  /** With `ended`, the app is read-only. */
  kind: 'trial' | 'paid' | 'ended';
  endsAt: string;
  daysLeft: number;
}

export function getAccessPeriod(
  { trialEndsAt, paidUntil }: Pick<Station, 'trialEndsAt' | 'paidUntil'>,
  now: number,
): AccessPeriod {
  const isPaidBeyondTrial = paidUntil !== null && Date.parse(paidUntil) > Date.parse(trialEndsAt);
  const endsAt = isPaidBeyondTrial ? paidUntil : trialEndsAt;
  const daysLeft = Math.ceil((Date.parse(endsAt) - now) / DAY_MS);
  if (daysLeft <= 0) return { kind: 'ended', endsAt, daysLeft: 0 };
  if (isPaidBeyondTrial) return { kind: 'paid', endsAt, daysLeft };
  return { kind: 'trial', endsAt, daysLeft: Math.min(daysLeft, TRIAL_DAY_COUNT) };
}
