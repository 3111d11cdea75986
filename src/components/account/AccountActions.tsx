import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';
import { Column, ListGroup, ListRow } from '../ui';
import { SignOutSheet } from './SignOutSheet';
import { StationDeletionSheet } from './StationDeletionSheet';
import { UserDeletionSheet } from './UserDeletionSheet';

/** The rows for sign-out and account deletion, with their confirmations. */
export function AccountActions(): ReactElement | null {
  const t = useTranslation();
  const account = useSession((session) => session.account);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'userDeletion' | 'stationDeletion' | null>(
    null,
  );
  if (!account) return null;

  const { user, station } = account;
  const handleClose = (): void => setOpenSheet(null);
  return (
    <Column>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t.settings.signOut.action}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t.settings.deletion.action}
          onPress={() => setOpenSheet(user.role === 'admin' ? 'stationDeletion' : 'userDeletion')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet email={user.email} onClose={handleClose} />}
      {openSheet === 'userDeletion' && (
        <UserDeletionSheet isExpert={user.role === 'expert'} onClose={handleClose} />
      )}
      {openSheet === 'stationDeletion' && station && (
        <StationDeletionSheet stationName={station.name} onClose={handleClose} />
      )}
    </Column>
  );
}
