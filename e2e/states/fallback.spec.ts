import { expectText, openApp, test } from '../support/app';
import { captureState } from '../support/captureState';
import { startInspection } from '../support/inspections';
import { createAdministrator } from '../support/server';

test('unknown route', async ({ page }) => {
  await openApp(page, { path: '/unknown' });

  await expectText(page, 'This page does not exist');
  await captureState(page, 'fallback', 'unknown-route');
});

test('lost account cache without a server', async ({ page }) => {
  await page.route('**/account', (route) => route.abort());
  await openApp(page, { login: await createAdministrator() });
  await page.evaluate(() => localStorage.removeItem('account'));
  await page.reload();

  await expectText(page, 'Could not load');
  await captureState(page, 'fallback', 'account-unavailable');
});

test('crash', async ({ page }) => {
  await openApp(page, { login: await createAdministrator() });
  await page.evaluate(() => {
    window.rakurs.device.Camera = () => {
      throw new Error('Camera failed to render');
    };
  });
  await startInspection(page, 'А123ВС 77');

  await expectText(page, 'Something went wrong');
  await captureState(page, 'fallback', 'crash');
});
