import townsJson from '../../../assets/map/towns.json';
import { getScreenOffset } from './camera';
import type { TownRank, TownRecord } from './mapFormat';
import type { WorldPoint } from './projection';
import { getVisibleRadius, type Viewport } from './viewport';

export interface Town extends WorldPoint {
  id: number;
  russianName: string;
  englishName: string;
  minZoom: number;
  rank: TownRank;
}

/** In dp. Holds the longest label, centred on its town. */
export const LABEL_BOX = { width: 220, height: 44 };

const TOWNS: Town[] = (townsJson as TownRecord[]).map(
  ([russianName, englishName, x, y, minZoom, rank], id) => ({
    id,
    russianName,
    englishName,
    x,
    y,
    minZoom,
    rank,
  }),
);

export function selectTowns(viewport: Viewport): Town[] {
  const radiusX = getVisibleRadius(viewport.width + LABEL_BOX.width);
  const radiusY = getVisibleRadius(viewport.height + LABEL_BOX.height);
  return TOWNS.filter((town) => {
    if (town.minZoom > viewport.zoom) return false;
    const offset = getScreenOffset(viewport, town);
    return Math.abs(offset.x) < radiusX && Math.abs(offset.y) < radiusY;
  });
}
