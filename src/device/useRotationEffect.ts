import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RotationDegrees } from './types';

const SENSOR_INTERVAL_MS = 200;
/** 0.75 g in m/s², at which the iOS camera rotates the photo. */
const MIN_AXIS_GRAVITY = 7.36;

/** Returns null while the phone lies flat or is held diagonally. */
export function getRotationDegrees({ x, y }: { x: number; y: number }): RotationDegrees | null {
  'worklet';
  if (Math.abs(x) >= MIN_AXIS_GRAVITY) return x < 0 ? 90 : 270;
  if (Math.abs(y) >= MIN_AXIS_GRAVITY) return y < 0 ? 0 : 180;
  return null;
}

/** Reports how the phone is held. expo-camera has no such event on Android. */
export function useRotationEffect(onChange: (rotationDegrees: RotationDegrees) => void): void {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: SENSOR_INTERVAL_MS });
  useAnimatedReaction(
    () => getRotationDegrees(sensor.value),
    (current, previous) => {
      if (current !== null && current !== previous) scheduleOnRN(onChange, current);
    },
  );
}
