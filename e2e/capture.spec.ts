import sharp from 'sharp';

import { expect, expectText, getVisibleText, setConditions, tapButton, test } from './support/app';
import {
  openCard,
  openLinkedStation,
  seedInspection,
  shootInspection,
  shootPhotos,
  startInspection,
} from './support/inspections';

test('acceptance 2: Accept is blocked until all eight photos exist', async ({ page }) => {
  await openLinkedStation(page);
  await startInspection(page, 'А123ВС 77');
  await shootPhotos(page, 4);
  await tapButton(page, 'Back to log');
  await openCard(page, 'А123ВС 77');

  await tapButton(page, 'Accept inspection');

  await expectText(page, '8 of 8 photos required');
  await expectText(page, 'Draft');
});

test('acceptance 3: the files are named after the plate, and the status is waiting', async ({
  page,
}) => {
  await openLinkedStation(page, { conditions: { connection: 'none' } });
  await shootInspection(page, 'а123вс 77');

  await tapButton(page, 'Accept inspection');

  await expectText(page, 'Waiting');
  await expect(getVisibleText(page, /\.jpg$/)).toHaveText(
    ['entry', 'exit'].flatMap((phase) =>
      [1, 2, 3, 4].map(
        (number) => new RegExp(`^\\d{8}-\\d{4}_А123ВС77_${phase}_0${number}_v1\\.jpg$`),
      ),
    ),
  );
});

test('acceptance 7: without camera access, Capture explains and offers the settings', async ({
  page,
}) => {
  await openLinkedStation(page, { conditions: { cameraPermission: 'denied' } });

  await startInspection(page, 'А123ВС 77');

  await expectText(page, 'No access to the camera');
  await tapButton(page, 'Open settings');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a whole inspection takes at most 20 taps, without network or position', async ({
  page,
  context,
}) => {
  await openLinkedStation(page, { conditions: { fix: 'pending' } });
  await expectText(page, 'No inspections yet');
  await context.setOffline(true);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await shootInspection(page, 'А123ВС 77');
  await tapButton(page, 'Accept inspection');

  await expectText(page, 'Waiting');
  expect(tapCount).toBe(20);
});

test('a draft survives a restart and continues at its next slot', async ({ page }) => {
  await openLinkedStation(page, { conditions: { connection: 'none' } });
  await startInspection(page, 'А123ВС 77');
  await shootPhotos(page, 2);
  await expectText(page, 'Entry: left side');

  await page.goto('/');
  await tapButton(page, 'Shoot entry');

  await expectText(page, 'Entry: left side');
});

test('a full disk at Keep loses nothing once space is freed', async ({ page }) => {
  await openLinkedStation(page);
  await startInspection(page, 'А123ВС 77');
  await tapButton(page, 'Take photo');
  await expectText(page, 'Keep');
  await setConditions(page, { freeByteCount: 0 });
  await tapButton(page, 'Keep');
  await expectText(page, 'Could not save');

  await setConditions(page, { freeByteCount: 1e9 });
  await tapButton(page, 'Keep');

  await expect(page.getByRole('tab', { name: 'Entry, front, taken' })).toBeVisible();
});

test('a corrected plate names the files on the drive', async ({ page }) => {
  const { drive } = await openLinkedStation(page);
  await seedInspection(page, 'А123ВС 77', 8);
  await openCard(page, 'А123ВС 77');

  await tapButton(page, 'Edit plate and note');
  await page.getByRole('textbox', { name: 'Plate', exact: true }).fill('k482mh-799 rus');
  await tapButton(page, 'Save');
  await tapButton(page, 'Accept inspection');

  await expectText(page, 'Uploaded');
  expect(
    (await drive.listFiles()).filter(({ path }) => /\/К482МН799_\d{4}\/.*_К482МН799_/.test(path)),
  ).toHaveLength(8);
});

for (const orientation of [3, 6, 8]) {
  test(`a source with EXIF orientation ${orientation} is saved upright`, async ({ page }) => {
    const halfRedSvg =
      '<svg width="80" height="60"><rect width="40" height="60" fill="red"/></svg>';
    const source = await sharp(Buffer.from(halfRedSvg))
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    await openLinkedStation(page, {
      conditions: { cameraImageUrl: `data:image/jpeg;base64,${source.toString('base64')}` },
    });

    await seedInspection(page, 'А123ВС 77', 1);

    const bytes = await page.evaluate(async () => {
      const { files } = window.rakurs.device;
      return [...(await files.readFile(`photos/${(await files.listFileNames('photos'))[0]}`))!];
    });
    const saved = sharp(Buffer.from(bytes));
    const [topLeftRed] = await saved.clone().raw().toBuffer();
    expect(await saved.metadata()).toMatchObject({
      orientation: 1,
      width: orientation === 3 ? 80 : 60,
    });
    // Only a clockwise quarter turn brings the source's left half to the top left.
    expect(topLeftRed! > 128).toBe(orientation === 6);
  });
}
