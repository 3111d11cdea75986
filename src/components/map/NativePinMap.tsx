import { useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';

import type { PinMapProps } from '../../device/types';
import { lightPalette, usePalette } from '../../theme';
import { centerCamera, createCamera, getZoomFocus, stepZoom, type Camera } from './camera';
import { getTileKey } from './mapFormat';
import { MapFrame } from './MapFrame';
import {
  convertFromLatLng,
  convertFromRegion,
  convertToLatLng,
  convertToRegion,
} from './mapKitRegion';
import { MapKitTile } from './MapKitTile';
import { MapPin } from './MapPin';
import { selectSourceTiles } from './tiles';
import { TownLabel } from './TownLabel';
import { selectTowns } from './towns';
import { usePinPlacement } from './usePinPlacement';
import { snapCamera } from './viewport';

const DARK_LAND_TILE: number = require('../../../assets/map/land-dark.png');
const LIGHT_LAND_TILE: number = require('../../../assets/map/land-light.png');
/** In metres. The native view reads a missing maximum as 0. */
const CAMERA_ZOOM_RANGE = {
  minCenterCoordinateDistance: 4000,
  maxCenterCoordinateDistance: 40_000_000,
};

/** The pin map for iOS: MapKit, with the bundled tiles in place of Apple's base map. */
export function NativePinMap(props: PinMapProps): ReactElement {
  const { point } = props;
  const landTile = usePalette() === lightPalette ? LIGHT_LAND_TILE : DARK_LAND_TILE;
  const landTileUrl = Image.resolveAssetSource(landTile).uri;
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(() => createCamera(point));
  const placePin = usePinPlacement(props, (center) => moveCamera(centerCamera(camera, center)));

  function moveCamera(target: Camera): void {
    setCamera(target);
    mapRef.current?.animateToRegion(convertToRegion(target, size));
  }

  const viewport = { ...snapCamera(camera), ...size };

  return (
    <MapFrame
      camera={camera}
      hasPin={point !== null}
      onResize={setSize}
      onZoom={(delta) => moveCamera(stepZoom(camera, delta, getZoomFocus(camera, size, point)))}
    >
      {size.width > 0 && (
        <MapView
          // Overlays stack in mounting order, so a change of theme remounts them all.
          key={landTileUrl}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={convertToRegion(camera, size)}
          cameraZoomRange={CAMERA_ZOOM_RANGE}
          rotateEnabled={false}
          pitchEnabled={false}
          onRegionChangeComplete={(region) => setCamera(convertFromRegion(region, size))}
          onPress={({ nativeEvent }) => placePin(convertFromLatLng(nativeEvent.coordinate))}
        >
          <UrlTile urlTemplate={landTileUrl} shouldReplaceMapContent />
          {selectSourceTiles(viewport).map((tile) => (
            <MapKitTile key={getTileKey(tile)} {...tile} />
          ))}
          {selectTowns(viewport).map((town) => (
            <Marker key={town.id} coordinate={convertToLatLng(town)}>
              <TownLabel town={town} />
            </Marker>
          ))}
          {point && (
            <Marker
              coordinate={{ latitude: point.lat, longitude: point.lon }}
              zIndex={1}
              draggable
              stopPropagation
              onDragEnd={({ nativeEvent }) => placePin(convertFromLatLng(nativeEvent.coordinate))}
            >
              <MapPin />
            </Marker>
          )}
        </MapView>
      )}
    </MapFrame>
  );
}
