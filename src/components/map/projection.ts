import type { GeoPoint } from '../../domain/distance';

/** Web Mercator, scaled so that the world is the unit square with its origin in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** In dp, at an integer zoom. */
export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051129;
const EQUATOR_METERS = 40_075_017;

export function projectPoint({ lat, lon }: GeoPoint): WorldPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

/** Wraps `lon` into [-180, 180]; the east edge of the world stays at 180. */
export function unprojectPoint({ x, y }: WorldPoint): GeoPoint {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  const wrappedX = x === 1 ? x : x - Math.floor(x);
  return { lat: (radians * 180) / Math.PI, lon: (wrappedX - 0.5) * 360 };
}

/** Returns the width of the world in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerDp(point: WorldPoint, zoom: number): number {
  const radians = (unprojectPoint(point).lat * Math.PI) / 180;
  return (EQUATOR_METERS * Math.cos(radians)) / getWorldSize(zoom);
}
