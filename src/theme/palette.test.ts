import { type ColorName, darkPalette, lightPalette, mediaPalette, TONE_COLORS } from './palette';

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const tones = Object.values(TONE_COLORS);
const pairs = [
  ...['page', 'surface'].flatMap((background) =>
    ['text', ...tones.map((tone) => tone.foreground)].map((foreground) => [foreground, background]),
  ),
  ...tones.flatMap(({ foreground, background }) =>
    ['text', foreground].map((color) => [color, background]),
  ),
  ...['accentFill', 'successFill', 'dangerFill'].map((background) => ['onFill', background]),
  ['textSecondary', 'accentTint'],
] as [ColorName, ColorName][];

test.each([
  ['dark', darkPalette],
  ['light', lightPalette],
  ['media', mediaPalette],
])('every text colour of the %s palette has a contrast of 4.5:1', (_name, palette) => {
  const failingPairs = pairs.filter((pair) => {
    const luminances = pair.map((name) => computeLuminance(palette[name]) + 0.05);
    return !(Math.max(...luminances) / Math.min(...luminances) >= 4.5);
  });

  expect(failingPairs).toEqual([]);
});
