import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlateBadge } from '../../components/inspection/PlateBadge';
import { getCaptureRoute, getCardRoute } from '../../components/inspection/routes';
import { SlotProgressBar } from '../../components/inspection/SlotProgressBar';
import { StatusBadge } from '../../components/inspection/StatusBadge';
import { Button, Card, Column, Row, Text, Touchable } from '../../components/ui';
import { findFirstEmptySlot, type Inspection } from '../../domain/inspection';
import { getSlotPhase, SLOTS } from '../../domain/slots';
import { toStationTime } from '../../domain/stationTime';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

export const DraftRow = memo(function DraftRow({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const t = useTranslation();
  const { id, plate, photos, entryStartedAt, utcOffsetMinutes } = inspection;
  const nextSlot = findFirstEmptySlot(inspection);
  return (
    <Card border="borderStrong" style={styles.card}>
      <Touchable onPress={() => router.navigate(getCardRoute(id))} style={styles.summary}>
        <Row gap="sm" justify="space-between" canWrap>
          <PlateBadge plate={plate} isFocusable={false} />
          <StatusBadge inspection={inspection} />
        </Row>
      </Touchable>
      <Row gap="lg" style={styles.progress}>
        <Column gap="sm" isFlexible>
          <SlotProgressBar inspection={inspection} />
          <Text variant="detail" color="textSecondary" isTabular>
            {t.format.dayAndTime(toStationTime(entryStartedAt, utcOffsetMinutes))} · {photos.length}
            /{SLOTS.length}
          </Text>
        </Column>
        <Button
          label={t.inspection.nextActions[nextSlot ? getSlotPhase(nextSlot) : 'review']}
          icon={nextSlot ? 'camera-outline' : 'checkmark-done'}
          size="minimum"
          onPress={() =>
            router.navigate(nextSlot ? getCaptureRoute(id, nextSlot) : getCardRoute(id))
          }
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: spacing.md, paddingBottom: spacing.sm },
  progress: { padding: spacing.md, paddingTop: 0 },
});
