import type { ReactElement } from 'react';

import { Card, Column, Row, Text } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { type AccessPeriod, REMINDER_DAY_COUNT } from '../../domain/access';
import { toStationTime } from '../../domain/stationTime';
import { useAccessPeriod } from '../../hooks/useAccessPeriod';
import { useTranslation } from '../../i18n';
import { type Tone, TONE_COLORS } from '../../theme';
import { DaysLeftRing } from './DaysLeftRing';
import { useDateFormatter } from './useDateFormatter';

function getTone({ kind, daysLeft }: AccessPeriod): Tone {
  if (kind === 'ended') return 'danger';
  return daysLeft <= REMINDER_DAY_COUNT ? 'warning' : 'accent';
}

export function AccessCard(): ReactElement {
  const t = useTranslation();
  const { access } = t.subscription;
  const { paidUntil, utcOffsetMinutes } = useMembership().station;
  const period = useAccessPeriod();
  const formatDate = useDateFormatter();
  const tone = getTone(period);
  const lastDay = t.format.day(toStationTime(period.endsAt, utcOffsetMinutes));
  const { title, message } = {
    trial: { title: access.trial, message: access.freeUntil(lastDay) },
    paid: { title: access.paid, message: null },
    ended: { title: paidUntil ? access.paidEnded : access.trialEnded, message: access.readOnly },
  }[period.kind];

  return (
    <Card background={TONE_COLORS[tone].background}>
      <Row gap="lg">
        <DaysLeftRing daysLeft={period.daysLeft} color={TONE_COLORS[tone].foreground} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message && (
            <Text variant="detail" color="textSecondary">
              {message}
            </Text>
          )}
          {/* A month paid in February can end before the trial does. */}
          {paidUntil && period.kind !== 'ended' && (
            <Text variant="detail" color="textSecondary">
              {access.paidUntil(formatDate(paidUntil))}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
