import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import type { CallbackParams } from './consent';

/** Receives Android's deep link, and passes it to the Cloud link screen, opening one if necessary. */
export function CloudCallbackScreen(): null {
  const { completionCode, error } = useLocalSearchParams<CallbackParams>();
  useFocusEffect(
    useCallback(
      () => router.dismissTo({ pathname: '/cloud-link', params: { completionCode, error } }),
      [completionCode, error],
    ),
  );
  return null;
}
