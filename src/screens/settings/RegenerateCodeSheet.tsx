import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { formatInviteCode } from '../../domain/credentials';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';

interface RegenerateCodeSheetProps {
  inviteCode: string;
  onClose(): void;
}

export function RegenerateCodeSheet({
  inviteCode,
  onClose,
}: RegenerateCodeSheetProps): ReactElement {
  const t = useTranslation();
  const { invite } = t.settings;
  const { api } = useServices();
  const regeneration = useAccountMutation(
    () => api.request((client) => client.POST('/station/invite-code')),
    () => {
      onClose();
      showToast(invite.regenerated);
    },
  );
  return (
    <ConfirmSheet
      isVisible
      title={invite.regenerateTitle}
      message={invite.regenerateMessage(formatInviteCode(inviteCode))}
      confirmLabel={invite.regenerate}
      isLoading={regeneration.isPending}
      error={regeneration.error && describeError(regeneration.error, t)}
      onConfirm={regeneration.mutate}
      onClose={onClose}
    />
  );
}
