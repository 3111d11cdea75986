import { snapZoom, type Camera, type ViewportSize } from './camera';
import { getWorldSize } from './projection';

/** A camera snapped to a grid, so that a gesture re-renders only when it enters another cell. */
export type Viewport = Camera & ViewportSize;

const CELL_SIZE = 64;
/** `snapZoom` rounds up by at most a quarter, which hides 19% of the real viewport. */
const ZOOM_ERROR_RATIO = 1.2;

export function snapCamera(camera: Camera): Camera {
  'worklet';
  const zoom = snapZoom(camera.zoom);
  const cellCount = getWorldSize(zoom) / CELL_SIZE;
  return {
    x: Math.round(camera.x * cellCount) / cellCount,
    y: Math.round(camera.y * cellCount) / cellCount,
    zoom,
  };
}

export function isSameCamera(left: Camera, right: Camera | null): boolean {
  'worklet';
  return left.x === right?.x && left.y === right.y && left.zoom === right.zoom;
}

/** Returns how far, in dp, content can be from a snapped camera and still be on screen. */
export function getVisibleRadius(viewportLength: number): number {
  return (viewportLength * ZOOM_ERROR_RATIO + CELL_SIZE) / 2;
}
