import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VehicleOutline } from '../../components/artwork/VehicleOutline';
import { Thumbnail } from '../../components/inspection/Thumbnail';
import { Column, Icon, Row, TAB_ROLE, Text, Touchable } from '../../components/ui';
import { findPhoto, type Inspection, isSlotLocked } from '../../domain/inspection';
import { getSlotPhase, getSlotSide, listPhaseSlots, type Slot } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { mediaPalette, radii, spacing } from '../../theme';

const PICTURE_WIDTH = 48;

interface SlotStripProps {
  inspection: Inspection;
  currentSlot: Slot;
  onSelect(slot: Slot): void;
}

/** The four slots of the current phase, and one tile that leads to the other phase. */
export function SlotStrip(props: SlotStripProps): ReactElement {
  const slots: Slot[] =
    getSlotPhase(props.currentSlot) === 'entry'
      ? [...listPhaseSlots('entry'), 'exit-1']
      : ['entry-1', ...listPhaseSlots('exit')];
  return (
    <Row role="tablist" gap="xs" style={styles.strip}>
      {slots.map((slot) => (
        <SlotTile key={slot} slot={slot} {...props} />
      ))}
    </Row>
  );
}

function SlotTile({
  inspection,
  slot,
  currentSlot,
  onSelect,
}: SlotStripProps & { slot: Slot }): ReactElement {
  const t = useTranslation();
  const photo = findPhoto(inspection, slot);
  const isLocked = isSlotLocked(inspection, slot);
  const isOtherPhase = getSlotPhase(slot) !== getSlotPhase(currentSlot);

  function renderPicture(): ReactElement {
    if (isOtherPhase)
      return (
        <Icon name={isLocked ? 'lock-closed-outline' : 'swap-horizontal'} color="textSecondary" />
      );
    if (!photo)
      return (
        <VehicleOutline side={getSlotSide(slot)} width={PICTURE_WIDTH} color={mediaPalette.text} />
      );
    return (
      <>
        <Thumbnail inspectionId={inspection.id} photo={photo} width={PICTURE_WIDTH} />
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={12} color="onFill" />
        </View>
      </>
    );
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={photo ? `${describeSlot(slot, t)}, ${t.capture.taken}` : describeSlot(slot, t)}
      aria-selected={slot === currentSlot}
      disabled={isLocked}
      onPress={() => onSelect(slot)}
      style={[styles.tile, slot === currentSlot && styles.currentTile]}
    >
      <Column justify="center" style={styles.picture}>
        {renderPicture()}
      </Column>
      <Text
        variant="captionStrong"
        color={isOtherPhase ? 'textSecondary' : 'text'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {isOtherPhase
          ? t.inspection.phases[getSlotPhase(slot)]
          : t.inspection.sides[getSlotSide(slot)]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: mediaPalette.border,
    backgroundColor: mediaPalette.page,
  },
  currentTile: { borderColor: mediaPalette.accent, backgroundColor: mediaPalette.accentTint },
  picture: { height: (PICTURE_WIDTH * 3) / 4 },
  checkmark: {
    position: 'absolute',
    top: -2,
    right: -4,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: mediaPalette.successFill,
  },
});
