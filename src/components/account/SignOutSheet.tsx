import type { ReactElement } from 'react';

import { useServices } from '../../contexts/AppContext';
import { useUnsentPhotoCount } from '../../hooks/useUnsentPhotoCount';
import { useTranslation } from '../../i18n';
import { ConfirmSheet } from '../ui';
import { UnsentPhotosNotice } from './UnsentPhotosNotice';

interface SignOutSheetProps {
  email: string;
  onClose(): void;
}

export function SignOutSheet({ email, onClose }: SignOutSheetProps): ReactElement {
  const { signOut } = useTranslation().settings;
  const { session } = useServices();
  const unsentPhotoCount = useUnsentPhotoCount();
  return (
    <ConfirmSheet
      isVisible
      title={signOut.title}
      message={signOut.message(email)}
      confirmLabel={signOut.action}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    >
      <UnsentPhotosNotice photoCount={unsentPhotoCount} message={signOut.unsentMessage} />
    </ConfirmSheet>
  );
}
