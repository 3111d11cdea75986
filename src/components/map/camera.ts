import { getWorldSize, projectPoint, type WorldPoint } from './projection';
import type { GeoPoint } from '../../domain/distance';

/** The point at the centre of the viewport, and the zoom. `x` is not wrapped, so it animates. */
export interface Camera extends WorldPoint {
  zoom: number;
}

/** In dp from the centre of the viewport. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 12;
/** Shows a town with its neighbours. */
export const TOWN_ZOOM = 9;
/** Tiles and labels change at multiples of this. */
export const ZOOM_STEP = 0.5;

/** Shows all of Russia when `point` is null. */
export function createCamera(point: GeoPoint | null): Camera {
  return point
    ? { ...projectPoint(point), zoom: TOWN_ZOOM }
    : { ...projectPoint({ lat: 61, lon: 100 }), zoom: MIN_ZOOM };
}

/** Measures to the nearest copy of `point`, since Chukotka crosses the antimeridian. */
export function getScreenOffset(camera: Camera, point: WorldPoint): ScreenOffset {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  const deltaX = point.x - camera.x;
  return { x: (deltaX - Math.round(deltaX)) * worldSize, y: (point.y - camera.y) * worldSize };
}

export function getWorldPoint(camera: Camera, offset: ScreenOffset): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + offset.x / worldSize,
    y: Math.max(0, Math.min(1, camera.y + offset.y / worldSize)),
  };
}

/** Moves the map's content by `translation`. */
export function panCamera(camera: Camera, translation: ScreenOffset): Camera {
  'worklet';
  const { x, y } = getWorldPoint(camera, { x: -translation.x, y: -translation.y });
  return { x, y, zoom: camera.zoom };
}

/** The point under `focus` stays under it. */
export function zoomCamera(camera: Camera, zoom: number, focus: ScreenOffset): Camera {
  'worklet';
  const { x, y } = getWorldPoint(camera, focus);
  return panCamera({ x, y, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) }, focus);
}

/** Zooms by about `delta`, to an integer zoom, where tiles are drawn unscaled. */
export function stepZoom(camera: Camera, delta: number, focus: ScreenOffset): Camera {
  'worklet';
  return zoomCamera(camera, Math.round(camera.zoom + delta), focus);
}

export function snapZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.round(zoom / ZOOM_STEP) * ZOOM_STEP);
}

/** Zooms in to at least `TOWN_ZOOM`. */
export function centerCamera(camera: Camera, center: WorldPoint): Camera {
  return { ...center, zoom: Math.max(camera.zoom, TOWN_ZOOM) };
}

/** The zoom buttons keep a visible pin in place, and otherwise the centre. */
export function getZoomFocus(
  camera: Camera,
  size: ViewportSize,
  pin: GeoPoint | null,
): ScreenOffset {
  const offset = getScreenOffset(camera, pin ? projectPoint(pin) : camera);
  const isVisible = Math.abs(offset.x) < size.width / 2 && Math.abs(offset.y) < size.height / 2;
  return isVisible ? offset : { x: 0, y: 0 };
}
