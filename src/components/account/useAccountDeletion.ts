import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { showToast } from '../ui';

export function useAccountDeletion(): UseMutationResult<
  void,
  Error,
  Schemas['AccountDeletionRequest']
> {
  const t = useTranslation();
  const { api, session } = useServices();
  return useMutation({
    async mutationFn(body) {
      await api.request((client) => client.POST('/account/deletion', { body }));
      await session.clear(null);
      showToast(t.settings.deletion.deleted);
    },
  });
}
