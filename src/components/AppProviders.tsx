import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDevice } from '../contexts/AppContext';
import { usePreference } from '../hooks/usePreference';
import { LanguageContext } from '../i18n';
import { darkPalette, lightPalette, PaletteContext } from '../theme';

/** A failed request shows its error state at once, with a Retry button, also when offline. */
const QUERY_DEFAULTS = { networkMode: 'always', retry: false } as const;

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { ...QUERY_DEFAULTS, gcTime: Infinity },
          mutations: { ...QUERY_DEFAULTS, gcTime: 0 },
        },
      }),
  );

  const device = useDevice();
  const [languagePreference] = usePreference('language');
  const systemLanguage = useLocales()[0].languageCode === 'ru' ? 'ru' : 'en';

  const [themePreference] = usePreference('theme');
  const systemTheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemTheme : themePreference) === 'dark';
  const palette = isDark ? darkPalette : lightPalette;

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  useEffect(() => device.setNativeTheme(themePreference), [device, themePreference]);

  return (
    <QueryClientProvider client={queryClient}>
      <LanguageContext
        value={languagePreference === 'system' ? systemLanguage : languagePreference}
      >
        <PaletteContext value={palette}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </PaletteContext>
      </LanguageContext>
    </QueryClientProvider>
  );
}
