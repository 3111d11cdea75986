import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Column, Notice, Sheet, Text } from '../../components/ui';
import type { SheetProps } from '../../components/ui/Sheet';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';

export function RenewSheet({ isVisible, onClose }: Omit<SheetProps, 'title'>): ReactElement {
  const t = useTranslation();
  const { user, station } = useMembership();
  const { title, message, askAdministrator, dismiss } = t.log.renewPrompt;

  function handleRenew(): void {
    onClose();
    router.navigate('/subscription');
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        {user.role === 'admin' ? (
          <Button label={t.inspection.renew} onPress={handleRenew} />
        ) : (
          <Notice
            tone="accent"
            icon="person-outline"
            title={askAdministrator(station.administratorEmail)}
          />
        )}
        <Button label={dismiss} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
