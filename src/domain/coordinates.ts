import type { GeoPoint } from './distance';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE_PATTERN = new RegExp(
  String.raw`(-?)${NUMBER}(?:\s*°(?:\s*${NUMBER}\s*'(?:\s*${NUMBER}\s*")?)?)?`,
  'g',
);
/** What may remain around the two angles: nothing, or one hemisphere letter for each. */
const HEMISPHERES_PATTERN = /^([NS][EW]|[EW][NS])?$/;

const SPELLING_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[′’]/g, "'"],
  [/[″”]|''/g, '"'],
  [/[−–]/g, '-'],
  [/С\.?\s*Ш\.?/g, 'N'],
  [/Ю\.?\s*Ш\.?/g, 'S'],
  [/В\.?\s*Д\.?/g, 'E'],
  [/З\.?\s*Д\.?/g, 'W'],
];

/**
 * Parses a latitude and a longitude: `55.7558, 37.6173`, `55,7558 37,6173` or
 * `55°45′21″ с. ш. 37°37′02″ в. д.`. Returns null for other text and for values out of range.
 */
export function parseCoordinates(input: string): GeoPoint | null {
  const text = SPELLING_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    input.toUpperCase(),
  );
  const angles = [...text.matchAll(ANGLE_PATTERN)].map(convertToDegrees);
  const hemispheres = text.replace(ANGLE_PATTERN, '').replace(/[\s,;()]/g, '');
  if (angles.length !== 2 || !HEMISPHERES_PATTERN.test(hemispheres)) return null;

  if (/^[EW]/.test(hemispheres)) angles.reverse();
  const lat = angles[0]! * (hemispheres.includes('S') ? -1 : 1);
  const lon = angles[1]! * (hemispheres.includes('W') ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Returns NaN when the minutes or seconds are out of range. */
function convertToDegrees([, sign, ...parts]: RegExpMatchArray): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .filter(Boolean)
    .map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (sign ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}
