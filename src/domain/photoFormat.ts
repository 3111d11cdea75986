/**
 * The format of every photo. `maxByteCount` is the limit that press reports give for photos
 * submitted to EAISTO, the state inspection system.
 */
export const PHOTO_FORMAT = {
  maxSideLength: 1920,
  maxByteCount: 700_000,
  /** Tried in order, until the file with its EXIF fits `maxByteCount`. */
  jpegQualities: [0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1],
} as const;

/** Returns the one side to scale, which keeps the aspect ratio, or null when the image fits. */
export function getResizeTarget({
  width,
  height,
}: {
  width: number;
  height: number;
}): { width?: number; height?: number } | null {
  const { maxSideLength } = PHOTO_FORMAT;
  if (Math.max(width, height) <= maxSideLength) return null;
  return width >= height ? { width: maxSideLength } : { height: maxSideLength };
}
