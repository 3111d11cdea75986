import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlotProgressBar } from '../../components/inspection/SlotProgressBar';
import { Button, Column, Row, Text } from '../../components/ui';
import { useDevice } from '../../contexts/AppContext';
import type { CameraHandle, RotationDegrees } from '../../device/types';
import { getSlotPhase, getSlotSide, type Slot } from '../../domain/slots';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePreference } from '../../hooks/usePreference';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { SHUTTER_SIZE, ShutterControls } from './ShutterControls';
import { SlotStrip } from './SlotStrip';
import { type ShutterOptions, useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ViewfinderMessages } from './ViewfinderMessages';

interface CameraSessionProps extends ShutterOptions {
  onSelectSlot(slot: Slot): void;
}

/** The running camera with its controls. It stays mounted from slot to slot, so it starts only once. */
export function CameraSession({ onSelectSlot, ...options }: CameraSessionProps): ReactElement {
  const { inspection, slot, onCameraError } = options;
  const t = useTranslation();
  const { Camera } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [rotationDegrees, setRotationDegrees] = useState<RotationDegrees>(0);
  const [isTorchOn] = usePreference('isTorchOn');
  const { state, pressShutter, keepPicture, returnToAiming } = useShutter(cameraRef, options);
  const guide = `${t.inspection.phases[getSlotPhase(slot)]}: ${t.capture.guides[getSlotSide(slot)]}`;
  useAnnouncement(guide);

  return (
    <>
      <Text role="heading" variant="title" isCentered style={styles.guide}>
        {guide}
      </Text>
      <Column isFlexible justify="space-between">
        <Viewfinder
          slot={slot}
          state={state}
          isCameraReady={isCameraReady}
          rotationDegrees={rotationDegrees}
        >
          <Camera
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
            onRotationChange={setRotationDegrees}
          />
        </Viewfinder>
        <ViewfinderMessages inspection={inspection} slot={slot} state={state} />
        {/* On a small phone, the strip would cover one end of a vehicle in landscape. */}
        {state.step === 'aiming' && rotationDegrees === 0 && (
          <SlotStrip inspection={inspection} currentSlot={slot} onSelect={onSelectSlot} />
        )}
      </Column>
      <Column gap="lg" style={styles.controls}>
        <SlotProgressBar inspection={inspection} />
        {'picture' in state ? (
          <Row gap="md" style={styles.decision}>
            <Button
              label={t.inspection.retake}
              icon="refresh"
              variant="secondary"
              size="gloved"
              onPress={returnToAiming}
              style={styles.button}
            />
            <Button
              label={t.capture.keep}
              icon="checkmark"
              size="gloved"
              isLoading={state.step === 'keeping'}
              onPress={keepPicture}
              style={styles.button}
            />
          </Row>
        ) : (
          <ShutterControls
            isCountingDown={state.step === 'countdown'}
            // On Android, a capture before the camera is ready never settles.
            isDisabled={!isCameraReady || state.step === 'saving'}
            onPress={state.step === 'countdown' ? returnToAiming : pressShutter}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  controls: { padding: spacing.lg },
  decision: { minHeight: SHUTTER_SIZE },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
