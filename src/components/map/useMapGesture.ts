import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { touchSizes } from '../../theme';
import {
  getScreenOffset,
  getWorldPoint,
  panCamera,
  snapZoom,
  stepZoom,
  zoomCamera,
  type Camera,
  type ScreenOffset,
  type ViewportSize,
} from './camera';
import { PIN_BOX } from './MapPin';
import type { WorldPoint } from './projection';

/** In dp. Below Android's touch slop of 8, so the pan activates before a parent ScrollView. */
const PAN_MIN_DISTANCE = 6;
/** In dp. Two taps further apart are not a double tap. */
const DOUBLE_TAP_MAX_DISTANCE = 32;
/** A fling continues for the distance that its velocity covers in this time. */
const FLING_SECONDS = 0.1;

interface MapGestureOptions {
  size: ViewportSize;
  camera: SharedValue<Camera>;
  pin: SharedValue<WorldPoint>;
  hasPin: boolean;
  placePin: (point: WorldPoint) => void;
}

export function animateCamera(camera: SharedValue<Camera>, target: Camera): void {
  'worklet';
  camera.set(withTiming({ ...target }, { easing: Easing.out(Easing.cubic) }));
}

/** Pan, pinch, double tap to zoom, tap to place the pin, and drag to move it. */
export function useMapGesture({
  size,
  camera,
  pin,
  hasPin,
  placePin,
}: MapGestureOptions): ComposedGesture {
  /** From the finger to the pin's tip, while the pin is dragged. */
  const grabOffset = useSharedValue<ScreenOffset | null>(null);

  function getTouchOffset(x: number, y: number): ScreenOffset {
    'worklet';
    return {
      x: Math.max(0, Math.min(size.width, x)) - size.width / 2,
      y: Math.max(0, Math.min(size.height, y)) - size.height / 2,
    };
  }

  /** Ends on a snapped zoom, which is the zoom that the scale bar describes. */
  function settleCamera(translation: ScreenOffset): void {
    'worklet';
    const { x, y, zoom } = panCamera(camera.get(), translation);
    animateCamera(camera, { x, y, zoom: snapZoom(zoom) });
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const touch = getTouchOffset(x, y);
      const tip = getScreenOffset(camera.get(), pin.get());
      const offset = { x: tip.x - touch.x, y: tip.y - touch.y };
      const isOnPin = Math.hypot(offset.x, offset.y - PIN_BOX.height / 4) <= touchSizes.gloved / 2;
      grabOffset.set(hasPin && isOnPin ? offset : null);
    })
    .onStart(({ numberOfPointers }) => {
      cancelAnimation(camera);
      if (numberOfPointers > 1) grabOffset.set(null);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const offset = grabOffset.get();
      if (offset) pin.set(getWorldPoint(camera.get(), getTouchOffset(x + offset.x, y + offset.y)));
      else camera.set(panCamera(camera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (grabOffset.get()) scheduleOnRN(placePin, pin.get());
      else settleCamera({ x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS });
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = camera.get().zoom + Math.log2(scaleChange);
      camera.set(zoomCamera(camera.get(), zoom, getTouchOffset(focalX, focalY)));
    })
    .onEnd(() => settleCamera({ x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      animateCamera(camera, stepZoom(camera.get(), 1, getTouchOffset(x, y)));
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .onStart(({ x, y }) => {
      pin.set(getWorldPoint(camera.get(), getTouchOffset(x, y)));
      scheduleOnRN(placePin, pin.get());
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
