import {
  TILE_EXTENT,
  type LayerName,
  type TileAddress,
  type TileLayers,
} from '../../src/components/map/mapFormat';
import { SOURCE_WORLD_SIZE, type MapGeometry } from './loadGeometry';
import { getSignedArea, type Polyline, type Vertex } from './polylines';

/** Drops each vertex within `tolerance` of the previous one, except at the ends and tile edges. */
function simplifyPolyline(polyline: Polyline, tolerance: number): Polyline {
  let previous: Vertex = [Infinity, Infinity];
  return polyline.filter(([x, y], index) => {
    const isOnEdge = Math.min(x, y) <= 0 || Math.max(x, y) >= TILE_EXTENT;
    const minDistance = isOnEdge || index === polyline.length - 1 ? 1 : tolerance;
    if (Math.hypot(x - previous[0], y - previous[1]) < minDistance) return false;
    previous = [x, y];
    return true;
  });
}

function encodePolyline(polyline: Polyline): string {
  const commands = polyline.map(([x, y], index) => {
    const previous = polyline[index - 1];
    return previous ? `${x - previous[0]} ${y - previous[1]}` : `M${x} ${y}l`;
  });
  return commands.join(' ').replace(/(?<=l) | (?=-)/g, '');
}

/** `geometry` is clipped to the tile already; `tolerance` is in path units. */
export function encodeTile(
  geometry: MapGeometry,
  { zoom, column, row }: TileAddress,
  tolerance: number,
): TileLayers {
  const scale = (TILE_EXTENT * 2 ** zoom) / SOURCE_WORLD_SIZE;
  const quantizeVertex = ([x, y]: Vertex): Vertex => [
    Math.round(x * scale - column * TILE_EXTENT),
    Math.round(y * scale - row * TILE_EXTENT),
  ];
  const convertPolylines = (polylines: Polyline[]): Polyline[] =>
    polylines.map((polyline) => simplifyPolyline(polyline.map(quantizeVertex), tolerance));
  const minArea = 4 * tolerance ** 2;
  const isExterior = (ring: Polyline): boolean => getSignedArea(ring) > minArea;
  const isHole = (ring: Polyline): boolean => getSignedArea(ring) < -minArea;

  const seas = convertPolylines(geometry.seas);
  const lakes = convertPolylines(geometry.lakes);
  const layers: Record<LayerName, Polyline[]> = {
    urbanAreas: convertPolylines(geometry.urbanAreas).filter(isExterior),
    seas: seas.filter(isExterior),
    islands: seas.filter(isHole),
    rivers: convertPolylines(geometry.rivers).filter((river) => river.length > 1),
    lakes: lakes.filter(isExterior),
    lakeIslands: lakes.filter(isHole),
  };
  return Object.fromEntries(
    Object.entries(layers)
      .filter(([, polylines]) => polylines.length > 0)
      .map(([name, polylines]) => [name, polylines.map(encodePolyline).join('')]),
  );
}
