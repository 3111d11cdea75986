import {
  expect,
  expectText,
  getVisibleText,
  openApp,
  setConditions,
  tapButton,
  test,
} from '../support/app';
import { captureState } from '../support/captureState';
import { openCard, openLinkedStation, seedInspection, shootPhotos } from '../support/inspections';
import { createExpert } from '../support/server';

const PLATE = 'К482МН 799';

test('an incomplete draft', async ({ page }) => {
  await openLinkedStation(page);
  await seedInspection(page, PLATE, 2, 'Повторный осмотр');
  await openCard(page, PLATE);
  await captureState(page, 'card', 'draft');

  await tapButton(page, 'Edit plate and note');
  await expectText(page, 'Save');
  await captureState(page, 'card', 'edit');
  await tapButton(page, 'Close');

  await tapButton(page, 'Accept inspection');
  await getVisibleText(page, 'After entry').first().scrollIntoViewIfNeeded();
  await captureState(page, 'card', 'empty-and-locked-slots');

  await tapButton(page, 'Delete draft');
  await expectText(page, 'Delete this draft?');
  await captureState(page, 'card', 'delete-draft');
});

test('from a complete draft to the drive', async ({ page }) => {
  const { drive } = await openLinkedStation(page, { conditions: { connection: 'none' } });
  await seedInspection(page, PLATE, 8);
  await openCard(page, PLATE);
  await captureState(page, 'card', 'complete');

  await tapButton(page, 'Accept inspection');
  await expectText(page, 'Waiting');
  await expect(page.getByText('Inspection accepted')).toBeHidden();
  await captureState(page, 'card', 'waiting');

  await drive.injectFault({ kind: 'badRequest', pathContains: 'entry_02' });
  await setConditions(page, { connection: 'wifi' });
  await expectText(page, 'The drive refused a file');
  await tapButton(page, /Retry$/);
  await expectText(page, /7 of 8 on Yandex Disk$/);
  await expectText(page, 'Error');
  await captureState(page, 'card', 'error');

  await drive.pauseRequests();
  await drive.clearFaults();
  await tapButton(page, /Retry$/);
  await expectText(page, 'Uploading');
  await captureState(page, 'card', 'uploading');

  await drive.resumeRequests();
  await expectText(page, 'Uploaded');
  await captureState(page, 'card', 'uploaded');

  await getVisibleText(page, 'Delete from this phone').scrollIntoViewIfNeeded();
  await captureState(page, 'card', 'files');

  await tapButton(page, 'Delete from this phone');
  await expectText(page, 'Delete from this phone?');
  await captureState(page, 'card', 'delete-accepted');
});

test('a missing local file', async ({ page }) => {
  await openLinkedStation(page, { conditions: { connection: 'none' } });
  const id = await seedInspection(page, PLATE, 'accepted');
  await page.evaluate((inspectionId) => {
    const { device, services } = window.rakurs;
    return device.files.deleteFile(
      services.repository.getInspections().get(inspectionId)!.photos[1]!.localPath!,
    );
  }, id);
  await setConditions(page, { connection: 'wifi' });
  await openCard(page, PLATE);

  await expectText(page, 'Retake needed');
  await expectText(page, /7 of 8 on Yandex Disk$/);
  await captureState(page, 'card', 'missing-file');
});

test('a retake that lost to a colleague’s', async ({ page, browser }) => {
  const { login } = await openLinkedStation(page);
  await seedInspection(page, PLATE, 'accepted');
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, { login: await createExpert(login) });
  for (const phone of [page, secondPhone]) {
    await openCard(phone, PLATE);
    await expectText(phone, 'Uploaded');
    await setConditions(page, { connection: 'none' });
    await tapButton(phone, 'Retake: Entry, front');
    await shootPhotos(phone, 1);
  }
  await expectText(secondPhone, 'Front · v2');
  await expectText(secondPhone, 'Uploaded');
  await secondPhone.close();

  await setConditions(page, { connection: 'wifi' });

  await expectText(page, 'A colleague retook the same photo');
  await captureState(page, 'card', 'overridden');
});

test('not found', async ({ page }) => {
  await openLinkedStation(page, { path: '/inspections/unknown' });

  await expectText(page, 'Inspection not found');
  await captureState(page, 'card', 'not-found');
});
