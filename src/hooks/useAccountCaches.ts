import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useServices } from '../contexts/AppContext';

/**
 * Refetches the screens' queries whenever the account is refreshed: on foreground, on network return
 * and when the server reports a change. At sign-out, clears what the next user must not see.
 */
export function useAccountCaches(): void {
  const queryClient = useQueryClient();
  const { session } = useServices();
  useEffect(
    () =>
      session.store.subscribe(({ account }, previous) => {
        if (account === previous.account) return;
        if (account) return void queryClient.invalidateQueries();
        queryClient.clear();
        void Image.clearDiskCache();
      }),
    [queryClient, session],
  );
}
