import { Image } from 'expo-image';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { OverlayLabel } from '../../components/inspection/OverlayLabel';
import { Column, Text } from '../../components/ui';
import { useDevice } from '../../contexts/AppContext';
import type { RotationDegrees } from '../../device/types';
import { getSlotSide, type Slot } from '../../domain/slots';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../i18n';
import { mediaPalette, radii } from '../../theme';
import { SlotGuide } from './SlotGuide';
import type { ShutterState } from './useShutter';

/** The sensor's 4:3 frame in an upright phone. iOS crops the photo to the shape of the preview. */
const FRAME_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps {
  slot: Slot;
  state: ShutterState;
  isCameraReady: boolean;
  rotationDegrees: RotationDegrees;
}

/** Fits the camera, which is its child, into the parent, and draws the guide or the preview over it. */
export function Viewfinder({
  slot,
  state,
  isCameraReady,
  rotationDegrees,
  children,
}: PropsWithChildren<ViewfinderProps>): ReactElement {
  const t = useTranslation();
  const { files } = useDevice();
  const [width, setWidth] = useState(0);
  const isLandscape = rotationDegrees % 180 !== 0;
  const uprightStyle = { transform: [{ rotate: `${rotationDegrees}deg` }] };
  useAnnouncement(state.step === 'countdown' ? String(state.secondsLeft) : null);

  return (
    <Column
      align="center"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * FRAME_ASPECT_RATIO))
      }
    >
      <Column align="center" justify="center" style={[styles.frame, { width }]}>
        {children}
        {!isCameraReady && <OverlayLabel text={t.capture.cameraStarting} isBusy />}
        {isCameraReady && width > 0 && state.step === 'aiming' && (
          <SlotGuide
            side={getSlotSide(slot)}
            width={isLandscape ? width / FRAME_ASPECT_RATIO : width}
            style={uprightStyle}
          />
        )}
        {state.step === 'countdown' && (
          <Column align="center" justify="center" style={[styles.countdown, uprightStyle]}>
            <Text
              variant="display"
              color="onFill"
              allowFontScaling={false}
              isTabular
              style={styles.seconds}
            >
              {state.secondsLeft}
            </Text>
          </Column>
        )}
        {state.step === 'saving' && <OverlayLabel text={t.capture.saving} isBusy />}
      </Column>
      {'picture' in state && (
        <Image
          source={files.getUri(state.picture.localPath)}
          contentFit="contain"
          accessible
          accessibilityLabel={t.capture.preview}
          style={styles.preview}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: mediaPalette.control,
  },
  countdown: {
    width: 144,
    height: 144,
    borderRadius: radii.round,
    backgroundColor: mediaPalette.scrim,
  },
  seconds: { fontSize: 80, lineHeight: 96 },
  preview: { ...StyleSheet.absoluteFill, backgroundColor: mediaPalette.page },
});
