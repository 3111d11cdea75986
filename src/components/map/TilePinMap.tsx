import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PinMapProps } from '../../device/types';
import { centerCamera, createCamera, getZoomFocus, stepZoom } from './camera';
import { MapAnchor } from './MapAnchor';
import { getTileKey } from './mapFormat';
import { MapFrame } from './MapFrame';
import { MapPin, PIN_BOX } from './MapPin';
import { MapTile } from './MapTile';
import { projectPoint, type WorldPoint } from './projection';
import { findSourceZoom, selectTiles } from './tiles';
import { TownLabel } from './TownLabel';
import { LABEL_BOX, selectTowns } from './towns';
import { animateCamera, useMapGesture } from './useMapGesture';
import { usePinPlacement } from './usePinPlacement';
import { isSameCamera, snapCamera } from './viewport';

/** The pin map for Android, where react-native-maps needs a Google key and calls Google. */
export function TilePinMap(props: PinMapProps): ReactElement {
  const { point } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [snappedCamera, setSnappedCamera] = useState(() => snapCamera(createCamera(point)));
  const camera = useSharedValue(createCamera(point));
  const pin = useSharedValue<WorldPoint>(createCamera(point));
  const placePin = usePinPlacement(props, (center) =>
    camera.set(centerCamera(camera.get(), center)),
  );
  const gesture = useMapGesture({ size, camera, pin, hasPin: point !== null, placePin });

  const { x: pinX, y: pinY } = point ? projectPoint(point) : {};
  useLayoutEffect(() => {
    if (pinX !== undefined && pinY !== undefined) pin.set({ x: pinX, y: pinY });
  }, [pin, pinX, pinY]);

  useAnimatedReaction(
    () => snapCamera(camera.get()),
    (current, previous) => {
      if (!isSameCamera(current, previous)) scheduleOnRN(setSnappedCamera, current);
    },
  );

  function changeZoom(delta: number): void {
    animateCamera(camera, stepZoom(camera.get(), delta, getZoomFocus(camera.get(), size, point)));
  }

  const viewport = { ...snappedCamera, ...size };
  const tiles = selectTiles(viewport);
  const sourceZoom = findSourceZoom(tiles);

  return (
    <MapFrame camera={snappedCamera} hasPin={point !== null} onResize={setSize} onZoom={changeZoom}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchTarget}>
          {tiles.map((tile) => (
            <MapTile key={getTileKey(tile)} camera={camera} sourceZoom={sourceZoom} {...tile} />
          ))}
          {selectTowns(viewport).map((town) => (
            <MapAnchor key={town.id} camera={camera} point={town} {...LABEL_BOX}>
              <TownLabel town={town} />
            </MapAnchor>
          ))}
          {point && (
            <MapAnchor camera={camera} point={pin} {...PIN_BOX}>
              <MapPin />
            </MapAnchor>
          )}
        </View>
      </GestureDetector>
    </MapFrame>
  );
}

const styles = StyleSheet.create({ touchTarget: { flex: 1, pointerEvents: 'box-only' } });
