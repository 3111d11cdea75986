import { signIn } from '../../dev/logins';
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
import { SERVER_URLS } from '../support/environment';

test.beforeEach(async ({ page }) => openApp(page, { login: await signIn(SERVER_URLS) }));

test('joining a station', async ({ page }) => {
  await expectText(page, 'Your station');
  await captureState(page, 'setup', 'choice');

  await tapButton(page, /Join with an invite code/);
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await captureState(page, 'setup', 'join');

  await page.getByLabel('Invite code').fill('K7M4 X9PA');
  await tapButton(page, 'Join station');
  await expectText(page, /^No station has this code/);
  await captureState(page, 'setup', 'unknown-code');
});

test('station form', async ({ page }) => {
  await tapButton(page, /Create a station/);
  await expect(page.getByLabel('Station name')).toBeVisible();
  await captureState(page, 'setup', 'create');

  await tapButton(page, 'Create station');
  await expectText(page, /^Enter a name/);
  await captureState(page, 'setup', 'field-errors');

  await page.getByLabel('Station name').fill('ПТО «Северный»');
  await tapButton(page, 'Use current position');
  await getVisibleText(page, /^Your position, accurate/).scrollIntoViewIfNeeded();
  await captureState(page, 'setup', 'located');

  await tapButton(page, /Time zone/);
  await expect(page.getByRole('radio', { name: 'Moscow' })).toBeChecked();
  await captureState(page, 'setup', 'time-zone');

  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await expectText(page, 'Leave without saving?');
  await captureState(page, 'setup', 'unsaved-changes');
});

test('station form without a position', async ({ page }) => {
  await tapButton(page, /Create a station/);

  for (const [state, conditions, expectedText] of [
    ['location-denied', { locationPermission: 'denied' }, 'No access to your location'],
    ['no-fix', { locationPermission: 'granted', fix: null }, 'Could not find your position'],
    ['locating', { fix: 'pending' }, 'Finding your position…'],
  ] as const) {
    await setConditions(page, conditions);
    await tapButton(page, 'Use current position');
    await expectText(page, expectedText);
    await captureState(page, 'setup', state);
  }
});
