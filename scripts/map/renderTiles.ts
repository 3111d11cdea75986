import {
  getTileKey,
  TILE_ZOOMS,
  type TileAddress,
  type TileLayers,
} from '../../src/components/map/mapFormat';
import { TILE_SIZE } from '../../src/components/map/projection';
import { encodeTile } from './encodeTile';
import { SOURCE_WORLD_SIZE, type MapGeometry } from './loadGeometry';
import type { SourceTown } from './loadTowns';
import { clipLines, clipRings, type Bounds } from './polylines';

const [WORLD_ZOOM, REGION_ZOOM, DETAIL_ZOOM] = TILE_ZOOMS;
const TOLERANCE_BY_ZOOM: Record<number, number> = {
  [WORLD_ZOOM]: 20,
  [REGION_ZOOM]: 12,
  [DETAIL_ZOOM]: 14,
};
/** In tiles. Neighbouring tiles overlap by 1 dp, which hides anti-aliasing seams. */
const TILE_BUFFER = 1 / TILE_SIZE;
/** In tiles, from a tile's centre to the nearest town. */
const COVERAGE_RADIUS = 2;

function clipGeometry(geometry: MapGeometry, { zoom, column, row }: TileAddress): MapGeometry {
  const size = SOURCE_WORLD_SIZE / 2 ** zoom;
  // Land is cut at the antimeridian, so bounds beyond it would add a strip of sea.
  const clampX = (x: number): number => Math.max(0.5, Math.min(SOURCE_WORLD_SIZE - 0.5, x));
  const bounds: Bounds = [
    [clampX((column - TILE_BUFFER) * size), (row - TILE_BUFFER) * size],
    [clampX((column + 1 + TILE_BUFFER) * size), (row + 1 + TILE_BUFFER) * size],
  ];
  return {
    seas: clipRings(geometry.seas, bounds),
    lakes: clipRings(geometry.lakes, bounds),
    rivers: clipLines(geometry.rivers, bounds),
    // These rings overlap, so they are not one valid polygon.
    urbanAreas: geometry.urbanAreas.flatMap((ring) => clipRings([ring], bounds)),
  };
}

function isCovered({ zoom, column, row }: TileAddress, towns: SourceTown[]): boolean {
  const isNearTile = ({ x, y }: SourceTown): boolean =>
    Math.abs(x * 2 ** zoom - column - 0.5) < COVERAGE_RADIUS &&
    Math.abs(y * 2 ** zoom - row - 0.5) < COVERAGE_RADIUS;
  return zoom <= WORLD_ZOOM || (zoom <= DETAIL_ZOOM && towns.some(isNearTile));
}

/** Walks the quadtree from `address`, so that each tile clips only its parent's geometry. */
export function renderTiles(
  parentGeometry: MapGeometry,
  towns: SourceTown[],
  address: TileAddress = { zoom: 0, column: 0, row: 0 },
): [key: string, layers: TileLayers][] {
  if (!isCovered(address, towns)) return [];
  const geometry = clipGeometry(parentGeometry, address);
  const descendants = [0, 1, 2, 3].flatMap((quadrant) =>
    renderTiles(geometry, towns, {
      zoom: address.zoom + 1,
      column: address.column * 2 + (quadrant % 2),
      row: address.row * 2 + Math.floor(quadrant / 2),
    }),
  );
  const tolerance = TOLERANCE_BY_ZOOM[address.zoom];
  if (tolerance === undefined) return descendants;
  return [[getTileKey(address), encodeTile(geometry, address, tolerance)], ...descendants];
}
