import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  isSharedValue,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { getScreenOffset, type Camera } from './camera';
import type { WorldPoint } from './projection';

interface MapAnchorProps {
  camera: SharedValue<Camera>;
  point: WorldPoint | SharedValue<WorldPoint>;
  width: number;
  height: number;
  /** When set, the box scales with the map, and has its own size at this zoom. */
  unscaledZoom?: number;
  children: ReactNode;
}

/** Keeps the centre of a box on `point`, on the UI thread. */
export function MapAnchor({
  camera,
  point,
  width,
  height,
  unscaledZoom,
  children,
}: MapAnchorProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(
      camera.get(),
      isSharedValue<WorldPoint>(point) ? point.get() : point,
    );
    return {
      transform: [
        { translateX: offset.x - width / 2 },
        { translateY: offset.y - height / 2 },
        { scale: unscaledZoom === undefined ? 1 : 2 ** (camera.get().zoom - unscaledZoom) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.box, { width, height }, animatedStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: '50%', top: '50%', alignItems: 'center' },
});
