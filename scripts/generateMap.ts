import { mkdir, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { TILE_SIZE } from '../src/components/map/projection';
import { darkPalette, lightPalette, type Palette } from '../src/theme/palette';
import { layOutLabels } from './map/layOutLabels';
import { loadGeometry } from './map/loadGeometry';
import { loadTowns } from './map/loadTowns';
import { renderTiles } from './map/renderTiles';

const OUTPUT_DIRECTORY = 'assets/map';
const MAX_BYTE_COUNT = 3_000_000;

/** MapKit hides its own base map only under a raster overlay. */
async function writeLandTile(themeName: string, palette: Palette): Promise<void> {
  await sharp({
    create: { width: TILE_SIZE, height: TILE_SIZE, channels: 3, background: palette.surface },
  })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/land-${themeName}.png`);
}

async function generateMap(): Promise<void> {
  const towns = loadTowns();
  const labels = layOutLabels(towns);
  const tiles = renderTiles(loadGeometry(towns), towns);
  const tilesJson = JSON.stringify(Object.fromEntries(tiles));
  const townsJson = JSON.stringify(labels);

  const byteCount = Buffer.byteLength(tilesJson + townsJson);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(`byteCount ${byteCount} exceeds MAX_BYTE_COUNT ${MAX_BYTE_COUNT}`);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/tiles.json`, tilesJson);
  await writeFile(`${OUTPUT_DIRECTORY}/towns.json`, townsJson);
  await writeLandTile('dark', darkPalette);
  await writeLandTile('light', lightPalette);
  console.log(
    `${OUTPUT_DIRECTORY}: ${tiles.length} tiles, ${labels.length} towns, ${byteCount} bytes`,
  );
}

void generateMap();
