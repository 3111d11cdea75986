export interface GeoPoint {
  lat: number;
  lon: number;
}

export interface LocationFix extends GeoPoint {
  accuracyMeters: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const STATION_RADIUS_METERS = 500;
export const MAX_FIX_AGE_MS = 2 * 60_000;

/**
 * Returns the least distance to `station` that `fix` allows, given its accuracy, or null when `fix`
 * is too old to tell.
 */
export function measureStationDistance(
  fix: LocationFix,
  station: GeoPoint,
  now: number,
): number | null {
  if (now - fix.timestamp > MAX_FIX_AGE_MS) return null;
  return Math.max(0, Math.round(computeHaversineMeters(fix, station) - fix.accuracyMeters));
}

export function isAwayFromStation(distanceMeters: number): boolean {
  return distanceMeters > STATION_RADIUS_METERS;
}

export function formatCoordinates({ lat, lon }: GeoPoint): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

function computeHaversineMeters(from: GeoPoint, to: GeoPoint): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lon - from.lon) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
