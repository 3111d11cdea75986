import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import type { Account } from '../api/types';
import { useServices } from '../contexts/AppContext';

export type AccountMutation<Input> = UseMutationResult<void, Error, Input>;

/** Runs a request that returns the changed account, and stores that account in the session. */
export function useAccountMutation<Input = void>(
  sendRequest: (input: Input) => Promise<Account>,
  onSuccess?: () => void,
): AccountMutation<Input> {
  const { session } = useServices();
  return useMutation({
    mutationFn: async (input) => session.saveAccount(await sendRequest(input)),
    onSuccess,
    async onError(error) {
      // An earlier attempt succeeded, and its response was lost.
      if (getErrorCode(error) === 'alreadyStationMember') {
        await Promise.allSettled([session.refreshAccount()]);
      }
    },
  });
}
