import { geoIdentity, geoStream, type GeoPermissibleObjects, type GeoStreamWrapper } from 'd3-geo';

export type Vertex = [x: number, y: number];
export type Polyline = Vertex[];
export type Bounds = [min: Vertex, max: Vertex];

/** Returns the lines and closed rings of `geometry` after `projection`. */
export function collectPolylines(
  geometry: GeoPermissibleObjects,
  projection: GeoStreamWrapper,
): Polyline[] {
  const polylines: Polyline[] = [];
  let vertices: Polyline = [];
  let isRing = false;
  geoStream(
    geometry,
    projection.stream({
      polygonStart: () => (isRing = true),
      polygonEnd: () => (isRing = false),
      lineStart: () => (vertices = []),
      point: (x, y) => vertices.push([x, y]),
      lineEnd: () => polylines.push(isRing ? vertices.concat(vertices.slice(0, 1)) : vertices),
    }),
  );
  return polylines;
}

export function clipLines(lines: Polyline[], bounds: Bounds): Polyline[] {
  return collectPolylines(
    { type: 'MultiLineString', coordinates: lines },
    geoIdentity().clipExtent(bounds),
  );
}

/** A ring that was cut is an exterior ring, but d3 reverses it where a coast crosses itself. */
export function clipRings(rings: Polyline[], bounds: Bounds): Polyline[] {
  const isOnBounds = ([x, y]: Vertex): boolean =>
    bounds.some(([edgeX, edgeY]) => x === edgeX || y === edgeY);
  return collectPolylines(
    { type: 'Polygon', coordinates: rings },
    geoIdentity().clipExtent(bounds),
  ).map((ring) => (ring.some(isOnBounds) && getSignedArea(ring) < 0 ? ring.reverse() : ring));
}

function getSegments(polyline: Polyline): [start: Vertex, end: Vertex][] {
  return polyline.slice(1).map((end, index) => [polyline[index] ?? end, end]);
}

/** Positive for an exterior ring and negative for a hole, in d3's winding order. */
export function getSignedArea(ring: Polyline): number {
  return getSegments(ring).reduce((sum, [[x0, y0], [x1, y1]]) => sum + (x0 * y1 - x1 * y0) / 2, 0);
}

/** One pass of Chaikin's corner cutting. Both ends stay, so tributaries remain joined. */
export function smoothPolyline(polyline: Polyline): Polyline {
  const interior = getSegments(polyline).flatMap(([[x0, y0], [x1, y1]]) =>
    [0.25, 0.75].map((ratio): Vertex => [x0 + (x1 - x0) * ratio, y0 + (y1 - y0) * ratio]),
  );
  return [...polyline.slice(0, 1), ...interior, ...polyline.slice(-1)];
}
