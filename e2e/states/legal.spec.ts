import { expect, getVisibleText, openApp, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';

test('privacy', async ({ page }) => {
  await openApp(page, { path: '/privacy' });

  await expect(getVisibleText(page, 'Your account')).toBeVisible();
  await captureState(page, 'legal', 'privacy');
});

test('licences', async ({ page }) => {
  await openApp(page, { path: '/licenses' });
  await expect(getVisibleText(page, '@expo-google-fonts/inter')).toBeVisible();
  await captureState(page, 'legal', 'licenses');

  await tapButton(page, '@expo-google-fonts/inter');
  await expect(getVisibleText(page, /SIL Open Font License/)).toBeVisible();
  await captureState(page, 'legal', 'license-text');
});
