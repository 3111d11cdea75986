import { expect, expectText, openApp, tapButton, test } from './support/app';
import { openCard, openLinkedStation, seedInspection } from './support/inspections';
import { createExpert } from './support/server';

const PLATE = 'А123ВС 77';

test('a second phone sees an inspection and its status live', async ({ page, browser }) => {
  const { login, drive } = await openLinkedStation(page);
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, { login: await createExpert(login) });
  await expectText(secondPhone, 'No inspections yet');
  await drive.pauseRequests();

  await seedInspection(page, PLATE, 'accepted');

  await openCard(secondPhone, PLATE);
  await expectText(secondPhone, 'Uploading');
  await drive.resumeRequests();
  await expectText(secondPhone, 'Uploaded');
  await secondPhone.close();
});

test('a second phone gets thumbnails and full photos from the server', async ({
  page,
  browser,
}) => {
  const { login } = await openLinkedStation(page);
  await seedInspection(page, PLATE, 'accepted');
  const secondPhone = await browser.newPage();
  await openApp(secondPhone, { login: await createExpert(login) });
  const listImageWidths = () =>
    secondPhone.evaluate(() => [...document.images].map((image) => image.naturalWidth));

  await openCard(secondPhone, PLATE);
  await expect.poll(listImageWidths).toContain(480);
  await tapButton(secondPhone, 'Entry, front: On drive');
  await expect.poll(listImageWidths).toContain(1920);
  await secondPhone.close();
});

test('an inspection that the administrator deleted stays hidden, and still reaches the drive', async ({
  page,
  context,
}) => {
  const { drive } = await openLinkedStation(page);
  await expectText(page, 'No inspections yet');
  await context.setOffline(true);
  await seedInspection(page, PLATE, 'accepted');
  await openCard(page, PLATE);

  await tapButton(page, 'Delete from this phone');
  await tapButton(page, 'Delete');
  await context.setOffline(false);

  await expect.poll(() => drive.listFiles()).toHaveLength(8);
  await expectText(page, 'No inspections yet');
});
