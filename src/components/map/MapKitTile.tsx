import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { usePalette } from '../../theme';
import { getLayerColors, RIVER_WIDTH } from './layerColors';
import { LAYER_NAMES, type TileAddress } from './mapFormat';
import { convertToLatLng } from './mapKitRegion';
import { decodePath, getTileLayers } from './tiles';

/** Draws a bundled tile as overlays. Memoised, because MapKit raises an overlay on each update. */
export const MapKitTile = memo(function MapKitTile(sourceTile: TileAddress): ReactElement[] {
  const colors = getLayerColors(usePalette());
  const layers = getTileLayers(sourceTile);
  return LAYER_NAMES.flatMap((name) =>
    decodePath(layers[name] ?? '', sourceTile).map((vertices, index) => {
      const key = `${name}/${index}`;
      const coordinates = vertices.map(convertToLatLng);
      return name === 'rivers' ? (
        <Polyline
          key={key}
          coordinates={coordinates}
          strokeColor={colors[name]}
          strokeWidth={RIVER_WIDTH}
        />
      ) : (
        <Polygon
          key={key}
          coordinates={coordinates}
          fillColor={colors[name]}
          strokeColor="transparent"
        />
      );
    }),
  );
});
