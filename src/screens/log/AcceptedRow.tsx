import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlateBadge } from '../../components/inspection/PlateBadge';
import { getCardRoute } from '../../components/inspection/routes';
import { StatusBadge } from '../../components/inspection/StatusBadge';
import { Thumbnail } from '../../components/inspection/Thumbnail';
import { Card, Column, Row, Text, Touchable } from '../../components/ui';
import type { Inspection } from '../../domain/inspection';
import { SLOTS } from '../../domain/slots';
import { toStationTime } from '../../domain/stationTime';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

export const AcceptedRow = memo(function AcceptedRow({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const t = useTranslation();
  const { id, plate, photos, entryStartedAt, utcOffsetMinutes } = inspection;
  return (
    <Touchable onPress={() => router.navigate(getCardRoute(id))}>
      <Card style={styles.card}>
        <Thumbnail inspectionId={id} photo={photos[0]!} width={72} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" canWrap>
            <PlateBadge plate={plate} size="small" isFocusable={false} />
            <StatusBadge inspection={inspection} />
          </Row>
          <Row justify="space-between">
            <Text variant="detail" color="textSecondary" isTabular>
              {t.format.dayAndTime(toStationTime(entryStartedAt, utcOffsetMinutes))}
            </Text>
            <Text variant="detail" color="textSecondary" isTabular style={styles.count}>
              {photos.length}/{SLOTS.length}
            </Text>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  count: { marginRight: spacing.xs },
});
