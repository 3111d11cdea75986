import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useServices } from '../../contexts/AppContext';

export type CloudSettings = Schemas['CloudSettings'];
export type CloudLink = Schemas['CloudLink'];

const QUERY_KEY = ['cloud'];

export function useCloudSettings(): UseQueryResult<CloudSettings> {
  const { api } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.request((client) => client.GET('/cloud')),
  });
}

/** Returns a function that shows changed settings at once, and updates the station's copy of them. */
export function useCloudSettingsUpdater(): (settings: CloudSettings) => Promise<void> {
  const queryClient = useQueryClient();
  const { session } = useServices();
  return async (settings) => {
    // Returning from the browser starts a refetch, whose response can predate the change.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, settings);
    // After a failure, the next foreground or server event refreshes the account.
    session.refreshAccount().catch(() => {});
  };
}
