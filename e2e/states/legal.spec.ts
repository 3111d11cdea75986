import { expectText, openApp, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';

test('privacy', async ({ page }) => {
  await openApp(page, { path: '/privacy' });

  await expectText(page, 'Your account');
  await captureState(page, 'legal', 'privacy');
});

test('licences', async ({ page }) => {
  await openApp(page, { path: '/licenses' });
  await expectText(page, '@expo-google-fonts/inter');
  await captureState(page, 'legal', 'licenses');

  await tapButton(page, '@expo-google-fonts/inter');
  await expectText(page, /SIL Open Font License/);
  await captureState(page, 'legal', 'license-text');
});
