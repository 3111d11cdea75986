import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Text,
} from '../../components/ui';
import { useLinkOpener } from '../../components/ui/useLinkOpener';
import { useDevice } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { toStationTime } from '../../domain/stationTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../i18n';
import { Countdown } from './Countdown';
import { describePayment, type Payment } from './payments';

interface PendingPaymentProps {
  payment: Payment;
  hasPollFailed: boolean;
  onChangePlan(): void;
}

export function PendingPayment({
  payment,
  hasPollFailed,
  onChangePlan,
}: PendingPaymentProps): ReactElement {
  const t = useTranslation();
  const { pending } = t.subscription;
  const device = useDevice();
  const { station } = useMembership();
  const { openInBrowser, openInSystem } = useLinkOpener();
  useAnnouncement(pending.title);

  function shareLink(): Promise<void> {
    const price = t.format.price(payment.amountKopecks);
    const deadline = t.format.time(toStationTime(payment.expiresAt, station.utcOffsetMinutes));
    return device.shareText(pending.shareText(price, deadline, payment.payUrl));
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="hourglass-outline" tone="warning" size={44} />
          <Column isFlexible>
            <Text role="heading" variant="bodyStrong">
              {pending.title}
            </Text>
            <Text variant="detail" color="textSecondary">
              {describePayment(payment, t)}
            </Text>
          </Column>
          <Countdown expiresAt={payment.expiresAt} />
        </Row>
        {hasPollFailed ? (
          <Notice tone="warning" title={pending.pollFailed} message={pending.pollFailedHint} />
        ) : (
          <Text variant="detail" color="textSecondary">
            {pending.hint}
          </Text>
        )}
        <Button label={pending.openPage} onPress={() => openInBrowser(payment.payUrl)} />
      </Card>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={pending.openBankApp}
          onPress={() => openInSystem(payment.payUrl)}
        />
        <ListRow icon="share-outline" title={pending.share} onPress={shareLink} />
        <ListRow icon="swap-horizontal-outline" title={pending.changePlan} onPress={onChangePlan} />
      </ListGroup>
    </>
  );
}
