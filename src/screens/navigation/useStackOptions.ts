import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    contentStyle: { backgroundColor: usePalette().page },
  };
}
