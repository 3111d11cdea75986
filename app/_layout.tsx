import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/components/AppProviders';
import { CrashScreen } from '../src/screens/fallback/CrashScreen';
import { RootNavigator } from '../src/screens/navigation/RootNavigator';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen onRetry={retry} />
    </AppProviders>
  );
}
