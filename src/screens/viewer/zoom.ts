const MAX_SCALE = 6;

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** `x` and `y` are the offset of the content's centre from the viewport's. */
type Transform = Point & { scale: number };

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

/** Moves the content by `offset`, but never so far that its edge comes into the viewport. */
export function panTransform({ x, y, scale }: Transform, offset: Point, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focus` where it is. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focus: Point,
  viewport: Size,
): Transform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (viewport.width / 2 + transform.x - focus.x) * growth,
    y: (viewport.height / 2 + transform.y - focus.y) * growth,
  };
  return panTransform({ ...transform, scale }, offset, viewport);
}
