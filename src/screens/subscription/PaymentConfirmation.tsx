import { type ReactElement, useEffect } from 'react';

import { Button, Card, Column, IconTile, Text } from '../../components/ui';
import { useDevice, useServices } from '../../contexts/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../i18n';

/** Replaces the Pay button, so that nobody pays a second time by mistake. */
export function PaymentConfirmation({ onClose }: { onClose(): void }): ReactElement {
  const { paid } = useTranslation().subscription.outcomes;
  const device = useDevice();
  const { session } = useServices();

  useAnnouncement(paid.title);
  useEffect(() => {
    device.playHaptic('success');
    // If this fails, the next synchronization brings the new `paidUntil`.
    session.refreshAccount().catch(() => {});
  }, [device, session]);

  return (
    <Card>
      <Column gap="sm" align="center">
        <IconTile icon="checkmark-circle" tone="success" size={56} />
        <Column align="center">
          <Text role="heading" variant="title">
            {paid.title}
          </Text>
          <Text variant="detail" color="textSecondary" isCentered>
            {paid.message}
          </Text>
        </Column>
      </Column>
      <Button label={paid.close} variant="tinted" onPress={onClose} />
    </Card>
  );
}
