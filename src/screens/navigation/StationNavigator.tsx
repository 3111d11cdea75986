import { Stack } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { MembershipContext } from '../../contexts/MembershipContext';
import { useAccessPeriod } from '../../hooks/useAccessPeriod';
import { useSession } from '../../hooks/useSession';
import { useStackOptions } from './useStackOptions';

export function StationNavigator(): ReactElement | null {
  const account = useSession((session) => session.account);
  const membership = useMemo(
    () => account?.station && { user: account.user, station: account.station },
    [account],
  );
  if (!membership) return null;
  return (
    <MembershipContext value={membership}>
      <StationStack />
    </MembershipContext>
  );
}

function StationStack(): ReactElement {
  const isReadOnly = useAccessPeriod().kind === 'ended';
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={!isReadOnly}>
        <Stack.Screen name="new-inspection" />
      </Stack.Protected>
    </Stack>
  );
}
