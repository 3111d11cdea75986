import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPhoto, type Inspection } from '../../domain/inspection';
import { listPhaseSlots, PHASES, type Slot } from '../../domain/slots';
import { getUploadState } from '../../domain/status';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { radii, TONE_COLORS, usePalette } from '../../theme';
import { Row } from '../ui';
import { UPLOAD_STATE_APPEARANCES } from './statusAppearance';

/** Eight segments, coloured by each photo's state. It is decorative: the same count stands beside it. */
export function SlotProgressBar({ inspection }: { inspection: Inspection }): ReactElement {
  const palette = usePalette();
  const conditions = useQueueConditions();

  function getSegmentColor(slot: Slot): string {
    const photo = findPhoto(inspection, slot);
    if (!photo) return palette.borderStrong;
    const { tone } = UPLOAD_STATE_APPEARANCES[getUploadState(inspection, photo, conditions)];
    return palette[TONE_COLORS[tone].foreground];
  }

  return (
    <Row gap="md" aria-hidden>
      {PHASES.map((phase) => (
        <Row key={phase} gap="xs" isFlexible>
          {listPhaseSlots(phase).map((slot) => (
            <View key={slot} style={[styles.segment, { backgroundColor: getSegmentColor(slot) }]} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radii.round } });
