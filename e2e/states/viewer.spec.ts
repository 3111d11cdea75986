import { expectText, openApp, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { holdRequests } from '../support/holdRequests';
import { openCard, openLinkedStation, seedInspection, shootPhotos } from '../support/inspections';
import { createExpert } from '../support/server';

const PLATE = 'К482МН 799';

test('a local photo', async ({ page }) => {
  await openLinkedStation(page);
  await seedInspection(page, PLATE, 3);
  await openCard(page, PLATE);
  await tapButton(page, 'Entry, left: On phone');
  await tapButton(page, 'Retake');
  await shootPhotos(page, 1);
  await tapButton(page, 'Entry, left: On phone');
  await expectText(page, 'v2');
  await captureState(page, 'viewer', 'local');

  await page.getByRole('img', { name: 'Entry, left' }).dblclick();
  await captureState(page, 'viewer', 'zoomed');
});

test('a colleague’s photo', async ({ page, browser }) => {
  const firstPhone = await browser.newPage();
  const { login } = await openLinkedStation(firstPhone);
  await seedInspection(firstPhone, PLATE, 'accepted');
  const failRequests = await holdRequests(page, /entry-1\?photoId/);
  await openApp(page, { login: await createExpert(login) });
  await openCard(page, PLATE);
  await tapButton(page, 'Entry, front: On drive');
  await firstPhone.close();
  await expectText(page, 'Loading the full photo…');
  await captureState(page, 'viewer', 'loading');

  failRequests();
  await expectText(page, 'Only a small copy is available now');
  await captureState(page, 'viewer', 'thumbnail-only');
});
