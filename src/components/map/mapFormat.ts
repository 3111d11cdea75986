/** The format of assets/map/, which `npm run generate:map` writes. */

/** The first zoom covers the world; the others cover the surroundings of Russian towns. */
export const TILE_ZOOMS = [2, 4, 7] as const;
/** The width and height of a tile in path units. */
export const TILE_EXTENT = 4096;
/** In drawing order, over a background of land. All but `rivers` are filled. */
export const LAYER_NAMES = [
  'urbanAreas',
  'seas',
  'islands',
  'rivers',
  'lakes',
  'lakeIslands',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

/** SVG path data whose subpaths have the form `M x y l dx dy dx dy …`. */
export type TileLayers = Partial<Record<LayerName, string>>;

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export type TownRank = 'city' | 'town' | 'locality';

export type TownRecord = [
  russianName: string,
  englishName: string,
  worldX: number,
  worldY: number,
  minZoom: number,
  rank: TownRank,
];

export function getTileKey({ zoom, column, row }: TileAddress): string {
  return `${zoom}/${column}/${row}`;
}
