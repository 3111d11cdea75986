import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { ConfirmSheet, showToast } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';

interface RemoveExpertSheetProps {
  expert: Schemas['Expert'];
  onClose(): void;
}

export function RemoveExpertSheet({ expert, onClose }: RemoveExpertSheetProps): ReactElement {
  const t = useTranslation();
  const { experts } = t.settings;
  const { api } = useServices();
  const removal = useAccountMutation(
    (id: string) =>
      api.request((client) => client.DELETE('/station/experts/{id}', { params: { path: { id } } })),
    () => {
      onClose();
      showToast(experts.removed);
    },
  );
  return (
    <ConfirmSheet
      isVisible
      title={experts.removeTitle}
      message={experts.removeMessage(expert.email)}
      confirmLabel={experts.remove}
      isLoading={removal.isPending}
      error={removal.error && describeError(removal.error, t, { notFound: experts.alreadyRemoved })}
      onConfirm={() => removal.mutate(expert.id)}
      onClose={onClose}
    />
  );
}
