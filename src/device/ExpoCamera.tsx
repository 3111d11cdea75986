import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { scalePicture } from './scalePicture';
import type { CameraProps } from './types';
import { useRotationEffect } from './useRotationEffect';

/**
 * Android takes the largest size up to this one, and by default the sensor's largest: a 50 MP
 * picture decodes to 200 MB, twice that while it is rotated.
 */
const PICTURE_SIZE = Platform.select({ android: '4160x3120' });

export function ExpoCamera({
  ref,
  isTorchOn,
  onReady,
  onError,
  onRotationChange,
}: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useRotationEffect(onRotationChange);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // On Android, `exif` would leave the pixels unrotated and `skipProcessing` would never settle.
      const picture = await viewRef.current!.takePictureAsync({ pictureRef: true, quality: 1 });
      return scalePicture(picture);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
