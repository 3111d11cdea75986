import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeviceWarnings } from '../../components/inspection/DeviceWarnings';
import { OverlayLabel } from '../../components/inspection/OverlayLabel';
import { Column, Notice } from '../../components/ui';
import { findPhoto, type Inspection } from '../../domain/inspection';
import type { Slot } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import type { ShutterState } from './useShutter';

interface ViewfinderMessagesProps {
  inspection: Inspection;
  slot: Slot;
  state: ShutterState;
}

export function ViewfinderMessages({
  inspection,
  slot,
  state,
}: ViewfinderMessagesProps): ReactElement {
  const t = useTranslation();
  const registryHints: Partial<Record<Slot, string>> = t.capture.registryHints;
  const hasSaveFailed = 'hasSaveFailed' in state && state.hasSaveFailed;
  return (
    <Column gap="xs" style={styles.messages}>
      {hasSaveFailed && <Notice tone="danger" {...t.inspection.saveFailed} />}
      {!hasSaveFailed && state.step === 'aiming' && (
        <>
          <DeviceWarnings isCompact />
          {findPhoto(inspection, slot) && <OverlayLabel text={t.capture.retakeHint} />}
          {registryHints[slot] && <OverlayLabel text={registryHints[slot]} />}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
