import { Stack } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { MembershipContext } from '../../contexts/MembershipContext';
import { useSession } from '../../hooks/useSession';
import { useStackOptions } from './useStackOptions';

export function StationNavigator(): ReactElement | null {
  const stackOptions = useStackOptions();
  const account = useSession((session) => session.account);
  const membership = useMemo(
    () => account?.station && { user: account.user, station: account.station },
    [account],
  );
  if (!membership) return null;
  return (
    <MembershipContext value={membership}>
      <Stack screenOptions={stackOptions} />
    </MembershipContext>
  );
}
