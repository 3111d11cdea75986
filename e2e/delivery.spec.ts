import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';
import { parse as parseExif } from 'exifr';
import sharp from 'sharp';

import {
  expect,
  expectText,
  getVisibleText,
  openTab,
  setConditions,
  tapButton,
  test,
} from './support/app';
import {
  openCard,
  openLinkedStation,
  seedInspection,
  shootInspection,
  shootPhotos,
} from './support/inspections';

const PLATE = 'А123ВС 77';

function readLocalInspection(page: Page) {
  return page.evaluate(() => [...window.rakurs.services.repository.getInspections().values()][0]!);
}

/** Returns `2027-01-09 14:05:33` in the station's time zone. */
function formatMoscowTime(time: string) {
  return new Date(time).toLocaleString('sv-SE', { timeZone: 'Europe/Moscow' });
}

// The phone's time zone differs from the station's, and must not appear anywhere.
test.use({ timezoneId: 'Asia/Vladivostok' });

test('acceptance 4: an inspection accepted offline reaches the drive when the network returns', async ({
  page,
  context,
}) => {
  const { drive } = await openLinkedStation(page);
  await expectText(page, 'No inspections yet');
  await context.setOffline(true);
  await shootInspection(page, PLATE);
  await tapButton(page, 'Accept inspection');
  await expectText(page, 'Waiting');

  await drive.pauseRequests();
  await context.setOffline(false);
  await expectText(page, 'Uploading');
  await drive.resumeRequests();
  await expectText(page, 'Uploaded');

  const { entryStartedAt, photos } = await readLocalInspection(page);
  const [year, month, day, hour, minute] = formatMoscowTime(entryStartedAt).split(/\D/);
  const pathPrefix = `Inspections/${year}-${month}-${day}/А123ВС77_${hour}${minute}/${year}${month}${day}-${hour}${minute}_А123ВС77`;
  expect(await drive.listFiles()).toHaveLength(8);
  for (const { slot, sha256, takenAt } of photos) {
    const bytes = await drive.readFile(`${pathPrefix}_${slot.replace('-', '_0')}.jpg`);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1920,
      height: 1440,
    });
    expect(await parseExif(bytes, { reviveValues: false, translateValues: false })).toMatchObject({
      DateTimeOriginal: formatMoscowTime(takenAt).replaceAll('-', ':'),
      OffsetTimeOriginal: '+03:00',
      Orientation: 1,
      latitude: expect.closeTo(55.879412, 5),
      longitude: expect.closeTo(37.545108, 5),
    });
  }
});

for (const provider of ['yandex', 'google'] as const) {
  test(`acceptance 5: a retake after upload replaces the file (${provider})`, async ({ page }) => {
    const { drive } = await openLinkedStation(page, { provider });
    await seedInspection(page, PLATE, 'accepted');
    await openCard(page, PLATE);
    await expectText(page, 'Uploaded');
    await setConditions(page, { connection: 'none' });

    await tapButton(page, 'Retake: Exit, rear');
    await shootPhotos(page, 1);

    await expectText(page, /_exit_02_v2\.jpg$/);
    await expectText(page, 'Waiting');
    await setConditions(page, { connection: 'wifi' });
    await expectText(page, 'Uploaded');
    const files = await drive.listFiles();
    const { sha256 } = (await readLocalInspection(page)).photos[5]!;
    expect(files).toHaveLength(8);
    expect(files.find(({ path }) => path.endsWith('_exit_02.jpg'))).toMatchObject({
      sha256,
      writeCount: 2,
    });
  });

  test(`acceptance 6: a revoked token is refreshed once, then asks to relink (${provider})`, async ({
    page,
  }) => {
    const { drive } = await openLinkedStation(page, { provider });
    await drive.revokeTokens();

    await seedInspection(page, PLATE, 'accepted');
    await openCard(page, PLATE);

    await expectText(page, 'Error');
    await expectText(page, 'Relink cloud');
    expect((await drive.getCounts()).refreshCount).toBe(1);
  });
}

test('Retry all delivers once the drive has space again', async ({ page }) => {
  const { drive } = await openLinkedStation(page);
  await drive.injectFault({ kind: 'full' });
  await seedInspection(page, PLATE, 'accepted');
  await openTab(page, 'Queue');
  await expectText(page, 'Error');
  await drive.clearFaults();

  await tapButton(page, 'Retry all');

  await expectText(page, 'Everything is uploaded');
  expect(await drive.listFiles()).toHaveLength(8);
});

test('Wi-Fi-only holds the queue on cellular data until it is turned off', async ({ page }) => {
  await openLinkedStation(page, { conditions: { connection: 'cellular' } });
  await openTab(page, 'Queue');
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await seedInspection(page, PLATE, 'accepted');
  await expect(getVisibleText(page, /^On this phone/)).toHaveCount(8);

  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();

  await expectText(page, 'Everything is uploaded');
});
