import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';

/** Explains why the server ended the last session. */
export function SignOutNotice(): ReactElement | null {
  const t = useTranslation();
  const reason = useSession((session) => session.signOutReason);
  if (reason === null) return null;
  const text = reason === 'removedFromStation' ? t.signIn.removed : t.signIn.sessionExpired;
  return <Notice tone="warning" {...text} />;
}
