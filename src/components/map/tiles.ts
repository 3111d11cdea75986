import tilesJson from '../../../assets/map/tiles.json';
import {
  getTileKey,
  TILE_EXTENT,
  TILE_ZOOMS,
  type TileAddress,
  type TileLayers,
} from './mapFormat';
import { getWorldSize, type WorldPoint } from './projection';
import { getVisibleRadius, type Viewport } from './viewport';

const LAYERS_BY_TILE_KEY: Record<string, TileLayers> = tilesJson;

function listTileIndices(center: number, radius: number, tileCount: number): number[] {
  const firstIndex = Math.floor((center - radius) * tileCount);
  const lastIndex = Math.floor((center + radius) * tileCount);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Columns wrap at the antimeridian; rows end at the poles. */
export function selectTiles(viewport: Viewport): TileAddress[] {
  const zoom = Math.ceil(viewport.zoom);
  const tileCount = 2 ** zoom;
  const worldSize = getWorldSize(viewport.zoom);
  const columns = listTileIndices(
    viewport.x,
    getVisibleRadius(viewport.width) / worldSize,
    tileCount,
  );
  const wrappedColumns = new Set(
    columns.map((column) => ((column % tileCount) + tileCount) % tileCount),
  );
  return listTileIndices(viewport.y, getVisibleRadius(viewport.height) / worldSize, tileCount)
    .filter((row) => row >= 0 && row < tileCount)
    .flatMap((row) => [...wrappedColumns].map((column) => ({ zoom, column, row })));
}

export function getAncestorTile(
  { zoom, column, row }: TileAddress,
  ancestorZoom: number,
): TileAddress {
  const depth = zoom - ancestorZoom;
  return { zoom: ancestorZoom, column: column >> depth, row: row >> depth };
}

/** Returns the most detailed bundled zoom that covers all of `tiles`, so that their edges match. */
export function findSourceZoom(tiles: TileAddress[]): number {
  const coversTiles = (zoom: number): boolean =>
    tiles.every(
      (tile) => zoom <= tile.zoom && getTileKey(getAncestorTile(tile, zoom)) in LAYERS_BY_TILE_KEY,
    );
  return Math.max(...TILE_ZOOMS.filter(coversTiles));
}

export function selectSourceTiles(viewport: Viewport): TileAddress[] {
  const tiles = selectTiles(viewport);
  const sourceZoom = findSourceZoom(tiles);
  const sourceTiles = tiles.map((tile) => getAncestorTile(tile, sourceZoom));
  return [...new Map(sourceTiles.map((tile) => [getTileKey(tile), tile])).values()];
}

export function getTileLayers(sourceTile: TileAddress): TileLayers {
  return LAYERS_BY_TILE_KEY[getTileKey(sourceTile)] ?? {};
}

/** Returns the vertices of each subpath of `path`, a layer of the given tile. */
export function decodePath(path: string, { zoom, column, row }: TileAddress): WorldPoint[][] {
  const worldExtent = TILE_EXTENT * 2 ** zoom;
  return path
    .split('M')
    .slice(1)
    .map((subpath) => {
      let x = column * TILE_EXTENT;
      let y = row * TILE_EXTENT;
      return [...subpath.matchAll(/(-?\d+) ?(-?\d+)/g)].map(([, deltaX, deltaY]) => {
        x += Number(deltaX);
        y += Number(deltaY);
        return { x: x / worldExtent, y: y / worldExtent };
      });
    });
}
