import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DelayNotice } from '../../components/inspection/DelayNotice';
import { PlateBadge } from '../../components/inspection/PlateBadge';
import { getCardRoute } from '../../components/inspection/routes';
import { SlotProgressBar } from '../../components/inspection/SlotProgressBar';
import { StatusBadge } from '../../components/inspection/StatusBadge';
import { Card, Row, Touchable } from '../../components/ui';
import { type Inspection, isOnDrive } from '../../domain/inspection';
import { getInspectionDelay } from '../../domain/status';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { spacing } from '../../theme';
import { QueuedPhotoRow } from './QueuedPhotoRow';

export const QueueGroup = memo(function QueueGroup({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const conditions = useQueueConditions();
  const delay = getInspectionDelay(inspection, conditions);
  return (
    <Card style={styles.group}>
      <Touchable
        disabled={inspection.isDeleted}
        onPress={() => router.navigate(getCardRoute(inspection.id))}
        style={styles.summary}
      >
        <Row gap="sm" justify="space-between" canWrap>
          <PlateBadge plate={inspection.plate} isFocusable={false} />
          <StatusBadge inspection={inspection} />
        </Row>
        <SlotProgressBar inspection={inspection} />
      </Touchable>
      {/* A hold of the whole queue is shown once, above the list. */}
      {delay && delay.reason !== conditions.hold && (
        <DelayNotice delay={delay} inspection={inspection} />
      )}
      {inspection.photos
        .filter((photo) => !isOnDrive(photo))
        .map((photo) => (
          <QueuedPhotoRow key={photo.slot} inspectionId={inspection.id} photo={photo} />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  group: { marginTop: spacing.md },
  summary: { gap: spacing.md },
});
