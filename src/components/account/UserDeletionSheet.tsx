import type { ReactElement } from 'react';

import { useUnsentPhotoCount } from '../../hooks/useUnsentPhotoCount';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { ConfirmSheet } from '../ui';
import { UnsentPhotosNotice } from './UnsentPhotosNotice';
import { useAccountDeletion } from './useAccountDeletion';

interface UserDeletionSheetProps {
  /** False for a user without a station. */
  isExpert: boolean;
  onClose(): void;
}

export function UserDeletionSheet({ isExpert, onClose }: UserDeletionSheetProps): ReactElement {
  const t = useTranslation();
  const text = t.settings.deletion;
  const deletion = useAccountDeletion();
  const unsentPhotoCount = useUnsentPhotoCount();
  return (
    <ConfirmSheet
      isVisible
      title={text.title}
      message={isExpert ? text.expertMessage : text.userMessage}
      confirmLabel={text.confirm}
      isLoading={deletion.isPending}
      error={deletion.error && describeError(deletion.error, t)}
      onConfirm={() => deletion.mutate({})}
      onClose={onClose}
    >
      <UnsentPhotosNotice photoCount={unsentPhotoCount} message={text.expertUnsentMessage} />
    </ConfirmSheet>
  );
}
