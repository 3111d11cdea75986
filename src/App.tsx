import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppContext, type AppDependencies } from './contexts/AppContext';

const routeContext = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  );
}
