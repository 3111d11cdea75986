import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { LOGO } from '../src/components/artwork/logoPaths';
import { darkPalette } from '../src/theme/palette';

const OUTPUT_DIRECTORY = 'assets/images';
/** Keeps the viewfinder's corners inside Android's safe zone, a circle of 66 dp in 108. */
const ADAPTIVE_SCALE = 0.66;

function renderBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}"
    fill="${darkPalette.accentFill}"/>`;
}

function renderLogo(scale: number): string {
  return `<g transform="scale(${scale})">
    <path d="${LOGO.viewfinderPath}" fill="none" stroke="${darkPalette.onFill}"
      stroke-width="${LOGO.viewfinderStrokeWidth}" stroke-linecap="round"/>
    <path d="${LOGO.vehiclePath}" fill="${darkPalette.onFill}" fill-rule="evenodd"/></g>`;
}

function rasterizeSvg(markup: string, size: number): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-50 -50 100 100">${markup}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function generateIcons(): Promise<void> {
  const icons = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': rasterizeSvg(renderBackground(0) + renderLogo(1), 1024).removeAlpha(),
    'adaptive-icon.png': rasterizeSvg(renderLogo(ADAPTIVE_SCALE), 1024),
    'adaptive-icon-monochrome.png': rasterizeSvg(renderLogo(ADAPTIVE_SCALE), 1024),
    'splash-icon.png': rasterizeSvg(renderBackground(50) + renderLogo(0.86), 1024),
    'favicon.png': rasterizeSvg(renderBackground(22) + renderLogo(1.15), 64),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(icons)) {
    await image.toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
  }
}

void generateIcons();
