/** Combines the images in `screenshots/` into one `<screen>.contact-sheet.png` per screen. */
import { readdirSync } from 'node:fs';

import sharp, { type OverlayOptions } from 'sharp';

const DIRECTORY = 'screenshots';
const SHEET_SUFFIX = '.contact-sheet.png';
const COLUMN_COUNT = 6;
const CELL = { width: 410, height: 890, margin: 10, labelHeight: 32 };

function renderLabel(text: string): Buffer {
  const element = `<text y="24" font-family="sans-serif" font-size="15">${text}</text>`;
  return Buffer.from(
    `<svg width="${CELL.width - CELL.margin}" height="${CELL.labelHeight}">${element}</svg>`,
  );
}

async function createContactSheet(screen: string, fileNames: string[]): Promise<void> {
  const overlays = fileNames.flatMap((fileName, index): OverlayOptions[] => {
    const left = (index % COLUMN_COUNT) * CELL.width + CELL.margin;
    const top = Math.floor(index / COLUMN_COUNT) * CELL.height;
    return [
      { input: renderLabel(fileName), left, top },
      { input: `${DIRECTORY}/${fileName}`, left, top: top + CELL.labelHeight },
    ];
  });
  const size = {
    width: COLUMN_COUNT * CELL.width,
    height: Math.ceil(fileNames.length / COLUMN_COUNT) * CELL.height,
  };
  await sharp({ create: { ...size, channels: 3, background: '#d9dbe6' } })
    .composite(overlays)
    .toFile(`${DIRECTORY}/${screen}${SHEET_SUFFIX}`);
}

const screenshotNames = readdirSync(DIRECTORY).filter((name) => !name.endsWith(SHEET_SUFFIX));
for (const screen of new Set(screenshotNames.map((name) => name.split('-')[0]!))) {
  void createContactSheet(
    screen,
    screenshotNames.filter((name) => name.startsWith(`${screen}-`)),
  );
}
