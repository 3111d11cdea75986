import { getTileKey, TILE_ZOOMS } from './mapFormat';
import { projectPoint } from './projection';
import { decodePath, findSourceZoom, getTileLayers, selectSourceTiles, selectTiles } from './tiles';

const SIZE = { width: 360, height: 240 };

function buildViewport(lat: number, lon: number, zoom: number) {
  return { ...projectPoint({ lat, lon }), zoom, ...SIZE };
}

/** Counts the coastline's crossings of a ray from the point to the east. */
function isInSea(lat: number, lon: number, zoom: number) {
  const { x, y } = projectPoint({ lat, lon });
  const tile = { zoom, column: Math.floor(x * 2 ** zoom), row: Math.floor(y * 2 ** zoom) };
  const { seas = '', islands = '' } = getTileLayers(tile);
  const containsPoint = (path: string) =>
    decodePath(path, tile).some((ring) => {
      const crossings = ring.filter((end, index) => {
        const start = ring.at(index - 1)!;
        const crossingX = start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
        return start.y > y !== end.y > y && crossingX > x;
      });
      return crossings.length % 2 === 1;
    });
  return containsPoint(seas) && !containsPoint(islands);
}

test('a viewport on a tile corner selects the four tiles around it', () => {
  const tiles = selectTiles({ x: 0.5, y: 0.5, zoom: 4, ...SIZE });

  expect(tiles.map(getTileKey)).toEqual(['4/7/7', '4/8/7', '4/7/8', '4/8/8']);
});

test('columns wrap at the antimeridian', () => {
  const tiles = selectTiles({ x: 1, y: 0.25, zoom: 4, ...SIZE });

  expect(new Set(tiles.map((tile) => tile.column))).toEqual(new Set([15, 0]));
});

test('a viewport larger than the world selects each tile once', () => {
  expect(selectTiles({ x: 0.5, y: 0.5, zoom: 1.5, width: 2000, height: 2000 })).toHaveLength(16);
});

test.each([
  [1.5, 2],
  [3, 2],
  [3.5, 4],
  [6, 4],
  [7, 7],
  [12, 7],
])('Moscow at zoom %d uses the tiles of zoom %d', (zoom, expectedZoom) => {
  expect(findSourceZoom(selectTiles(buildViewport(55.75, 37.62, zoom)))).toBe(expectedZoom);
});

test('a viewport far from Russia uses one world tile', () => {
  expect(selectSourceTiles(buildViewport(-33.87, 151.21, 9)).map(getTileKey)).toEqual(['2/3/2']);
});

test('decodePath resolves the relative vertices of each subpath', () => {
  expect(decodePath('M0 4096l2048-4096M2048 0l0 2048', { zoom: 1, column: 1, row: 0 })).toEqual([
    [
      { x: 0.5, y: 0.5 },
      { x: 0.75, y: 0 },
    ],
    [
      { x: 0.75, y: 0 },
      { x: 0.75, y: 0.25 },
    ],
  ]);
});

test.each([
  ['Moscow', false, 55.75, 37.62],
  ['Yuzhno-Sakhalinsk', false, 46.96, 142.73],
  ['inland Chukotka', false, 67.5, -178],
  ['the Sea of Azov', true, 46, 36.7],
  ['the Caspian Sea', true, 43, 49],
  ['the Chukchi Sea', true, 67.3, -170],
])('%s is sea at every bundled zoom: %s', (_name, expected, lat, lon) => {
  expect(TILE_ZOOMS.map((zoom) => isInSea(lat, lon, zoom))).toEqual(TILE_ZOOMS.map(() => expected));
});
