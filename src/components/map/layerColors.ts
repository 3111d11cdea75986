import { interpolateColor } from 'react-native-reanimated';

import type { Palette } from '../../theme';
import type { LayerName } from './mapFormat';

/** In dp. */
export const RIVER_WIDTH = 1.5;

/** Land is `palette.surface`. The colours are opaque, because each layer covers the ones below. */
export function getLayerColors(palette: Palette): Record<LayerName, string> {
  const tintLand = (color: string, ratio: number): string =>
    interpolateColor(ratio, [0, 1], [palette.surface, color], 'RGB', { gamma: 1 });
  const water = tintLand(palette.accent, 0.17);
  return {
    urbanAreas: tintLand(palette.textSecondary, 0.09),
    seas: water,
    islands: palette.surface,
    rivers: tintLand(palette.accent, 0.32),
    lakes: water,
    lakeIslands: palette.surface,
  };
}
