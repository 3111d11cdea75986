import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './useStackOptions';

export function StackNavigator(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
