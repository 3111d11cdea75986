import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  label: string;
  /** Called with 1 for the next photo. A zoomed view pans instead. */
  onSwipe(direction: -1 | 1): void;
}

export function ZoomableView({
  label,
  onSwipe,
  children,
}: PropsWithChildren<ZoomableViewProps>): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, size.get()),
    );
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onStart((point) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(
          isZoomed
            ? IDENTITY_TRANSFORM
            : zoomTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, point, size.get()),
        ),
      );
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      const current = transform.get();
      transform.set(
        current.scale > 1
          ? panTransform(current, { x: changeX, y: changeY }, size.get())
          : { ...IDENTITY_TRANSFORM, x: translationX },
      );
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (transform.get().scale > 1) return;
      transform.set(withTiming(IDENTITY_TRANSFORM));
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
