import { expectText, openApp, test } from '../support/app';
import { captureState } from '../support/captureState';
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
