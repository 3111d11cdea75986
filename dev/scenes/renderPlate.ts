import { getGlyphPath } from './plateGlyphs';

const GLYPH_WIDTH = 8;
const GLYPH_HEIGHT = 14;
const GLYPH_ADVANCE = 12.6;
const LETTER_HEIGHT_RATIO = 0.78;
/** A region follows a letter or a space, because a run of digits alone is ambiguous. */
const REGION_PATTERN = /^(.*\D)(\d{2,3})$/;

/** Centres `text` on `centerX`, and condenses it to `maxWidth`. */
function renderText(
  text: string,
  centerX: number,
  baselineY: number,
  height: number,
  maxWidth: number,
): string {
  const characters = [...text.replaceAll(' ', '')];
  const width = (characters.length - 1) * GLYPH_ADVANCE + GLYPH_WIDTH;
  const scaleY = height / GLYPH_HEIGHT;
  const scaleX = Math.min(scaleY, maxWidth / width);
  const glyphs = characters.map((character, index) => {
    const heightRatio = /\d/.test(character) ? 1 : LETTER_HEIGHT_RATIO;
    return `<path d="${getGlyphPath(character)}" transform="scale(1 ${heightRatio})
      translate(${index * GLYPH_ADVANCE - width / 2} ${-GLYPH_HEIGHT})"/>`;
  });
  return `<g transform="translate(${centerX} ${baselineY}) scale(${scaleX} ${scaleY})"
    stroke="#111" stroke-width="2.3">${glyphs.join('')}</g>`;
}

function renderInscription(plate: string): string {
  const [, number, region] = REGION_PATTERN.exec(plate) ?? [];
  if (!number || !region) return renderText(plate, 260, 89, 66, 460);
  return `${renderText(number, 192, 89, 66, 320)}${renderText(region, 447, 62, 43, 98)}
    ${renderText('RUS', 424, 96, 22, 52)}
    <path d="M380 4V108" stroke="#111" stroke-width="4"/>
    <path d="M462 84h36v7h-36z" fill="#1c4fb3"/><path d="M462 91h36v7h-36z" fill="#d52b1e"/>
    <path d="M462 77h36v21h-36z" stroke="#555"/>`;
}

/** Draws the 520 × 112 mm plate in the vehicle's centimetres, centred on (0, `centerY`). */
export function renderPlate(plate: string, centerY: number): string {
  return `<g transform="translate(0 ${centerY}) scale(.112) translate(-260 -56)">
    <rect x="-9" y="-8" width="538" height="136" rx="14" fill="#0c0d0f"/>
    <rect width="520" height="112" rx="11" fill="#f6f7f5"/>
    <rect x="4" y="4" width="512" height="104" rx="8" stroke="#111" stroke-width="4"/>
    ${renderInscription(plate.toUpperCase())}</g>`;
}
