import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ToastHost } from '../../components/ui';
import { useAccountCaches } from '../../hooks/useAccountCaches';
import { useServiceLifecycle } from '../../hooks/useServiceLifecycle';
import { useSession } from '../../hooks/useSession';
import { FONT_ASSETS } from '../../theme/fonts';
import { AccountLoadingScreen } from '../fallback/AccountLoadingScreen';
import { useStackOptions } from './useStackOptions';

/** Offers only the routes that the session allows; a change of session redirects to the first. */
export function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = useServiceLifecycle() && (areFontsLoaded || fontError !== null);
  const isSignedIn = useSession((session) => session.token !== null);
  const hasAccount = useSession((session) => session.account !== null);
  const hasStation = useSession((session) => Boolean(session.account?.station));
  const stackOptions = useStackOptions();
  useAccountCaches();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isSignedIn && !hasAccount) return <AccountLoadingScreen />;
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={hasStation}>
          <Stack.Screen name="(station)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasStation}>
          <Stack.Screen name="station-setup" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
