import { useMembership } from '../contexts/MembershipContext';
import { type AccessPeriod, getAccessPeriod } from '../domain/access';
import { useNow } from './useNow';
import { useSession } from './useSession';

export function useAccessPeriod(): AccessPeriod {
  const { station } = useMembership();
  const clockOffsetMs = useSession((session) => session.clockOffsetMs);
  const fetchedAt = useSession(({ account }) => (account ? Date.parse(account.serverTime) : 0));
  // `useNow` lags by up to a minute, which would round a period bought just now up by a day.
  return getAccessPeriod(station, Math.max(useNow() + clockOffsetMs, fetchedAt));
}
