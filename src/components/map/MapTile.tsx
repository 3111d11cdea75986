import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { G, Path, Svg } from 'react-native-svg';

import { usePalette } from '../../theme';
import type { Camera } from './camera';
import { getLayerColors, RIVER_WIDTH } from './layerColors';
import { MapAnchor } from './MapAnchor';
import { LAYER_NAMES, TILE_EXTENT, type TileAddress } from './mapFormat';
import { TILE_SIZE } from './projection';
import { getAncestorTile, getTileLayers } from './tiles';

/** Neighbouring tiles overlap by 1 dp on each side, which hides anti-aliasing seams. */
const SVG_SIZE = TILE_SIZE + 2;
/** The grid shows movement where a tile has no feature. */
const GRID_PATH = [32, 96, 160, 224]
  .map((offset) => `M${offset} 0v${TILE_SIZE}M0 ${offset}h${TILE_SIZE}`)
  .join('');

interface MapTileProps extends TileAddress {
  camera: SharedValue<Camera>;
  sourceZoom: number;
}

/** Draws its part of the bundled tile at `sourceZoom`. */
export const MapTile = memo(function MapTile({
  camera,
  sourceZoom,
  ...tile
}: MapTileProps): ReactElement {
  const palette = usePalette();
  const colors = getLayerColors(palette);
  const layers = getTileLayers(getAncestorTile(tile, sourceZoom));
  const overzoomFactor = 2 ** (tile.zoom - sourceZoom);
  const scale = (TILE_SIZE * overzoomFactor) / TILE_EXTENT;
  const left = (tile.column % overzoomFactor) * TILE_SIZE;
  const top = (tile.row % overzoomFactor) * TILE_SIZE;
  const center = { x: (tile.column + 0.5) / 2 ** tile.zoom, y: (tile.row + 0.5) / 2 ** tile.zoom };

  return (
    <MapAnchor
      camera={camera}
      point={center}
      width={SVG_SIZE}
      height={SVG_SIZE}
      unscaledZoom={tile.zoom}
    >
      <Svg width={SVG_SIZE} height={SVG_SIZE} viewBox={`-1 -1 ${SVG_SIZE} ${SVG_SIZE}`}>
        <G
          transform={`translate(${-left} ${-top}) scale(${scale})`}
          strokeWidth={RIVER_WIDTH / scale}
          strokeLinejoin="round"
        >
          {LAYER_NAMES.filter((name) => layers[name]).map((name) => (
            <Path
              key={name}
              d={layers[name]}
              fill={name === 'rivers' ? 'none' : colors[name]}
              stroke={name === 'rivers' ? colors[name] : 'none'}
            />
          ))}
        </G>
        <Path d={GRID_PATH} stroke={palette.textSecondary} strokeOpacity={0.08} />
      </Svg>
    </MapAnchor>
  );
});
