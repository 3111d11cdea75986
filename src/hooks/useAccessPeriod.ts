import { useMembership } from '../contexts/MembershipContext';
import { type AccessPeriod, getAccessPeriod } from '../domain/access';
import { useNow } from './useNow';
import { useSession } from './useSession';

export function useAccessPeriod(): AccessPeriod {
  const { station } = useMembership();
  const clockOffsetMs = useSession((session) => session.clockOffsetMs);
  return getAccessPeriod(station, useNow() + clockOffsetMs);
}
