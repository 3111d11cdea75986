import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '../../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    // By default, iOS 26 goes back on any swipe to the right, also on the map and in the viewer.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: usePalette().page },
  };
}
