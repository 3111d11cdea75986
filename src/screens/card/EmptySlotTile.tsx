import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VehicleOutline } from '../../components/artwork/VehicleOutline';
import { getCaptureRoute } from '../../components/inspection/routes';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { type Inspection, isSlotLocked } from '../../domain/inspection';
import { getSlotSide, type Slot } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { radii, usePalette } from '../../theme';

export function EmptySlotTile({
  inspection,
  slot,
}: {
  inspection: Inspection;
  slot: Slot;
}): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const isLocked = isSlotLocked(inspection, slot);
  const color = isLocked ? 'textSecondary' : 'accent';
  const lineColor = isLocked ? palette.borderStrong : palette.accent;
  return (
    <Touchable
      aria-label={`${t.capture.shutter}: ${describeSlot(slot, t)}`}
      disabled={isLocked}
      onPress={() => router.navigate(getCaptureRoute(inspection.id, slot))}
      style={[styles.tile, { borderColor: lineColor }]}
    >
      <VehicleOutline side={getSlotSide(slot)} width={96} color={lineColor} />
      <Row gap="xs">
        <Icon name={isLocked ? 'lock-closed-outline' : 'camera-outline'} size={16} color={color} />
        <Text variant="captionStrong" color={color}>
          {isLocked ? t.card.afterEntry : t.inspection.sides[getSlotSide(slot)]}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.sm,
  },
});
