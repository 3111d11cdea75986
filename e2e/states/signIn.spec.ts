import { expect, expectText, openApp, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { SERVER_URLS } from '../support/environment';
import { seedInspection } from '../support/inspections';
import { createAddress, createAdministrator, createExpert } from '../support/server';
import { getCodeCells, receiveCode, submitEmail } from '../support/signIn';

test('sign-in address', async ({ page }) => {
  await openApp(page);
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await captureState(page, 'signin', 'empty');

  await page.getByLabel('E-mail').fill('admin@example');
  await tapButton(page, 'Get code');
  await expectText(page, /^Check the address/);
  await captureState(page, 'signin', 'invalid-address');

  await page.route('**/auth/code', (route) => route.abort());
  await submitEmail(page, 'admin@example.com');
  await expectText(page, /^Cannot reach the server/);
  await captureState(page, 'signin', 'unreachable');

  await page.route('**/auth/code', () => {});
  await tapButton(page, 'Get code');
  await expect(page.getByRole('button', { name: 'Get code' })).toBeDisabled();
  await captureState(page, 'signin', 'sending');
});

test('sign-in code', async ({ page }) => {
  await openApp(page);
  const code = await receiveCode(page, createAddress('admin'));
  const wrongCode = code === '482915' ? '482916' : '482915';
  await captureState(page, 'signin', 'code');

  for (let failureCount = 0; failureCount < 4; failureCount++) {
    await getCodeCells(page).first().fill(wrongCode);
    await expect(getCodeCells(page).first()).toBeEmpty();
  }
  await expectText(page, /^Wrong code/);
  await captureState(page, 'signin', 'wrong-code');

  await getCodeCells(page).first().fill(wrongCode);
  await expectText(page, /^Too many wrong tries/);
  await captureState(page, 'signin', 'too-many-tries');
});

test('expired sign-in code', async ({ page, request }) => {
  const email = createAddress('admin');
  await openApp(page);
  const code = await receiveCode(page, email);
  await request.post(`${SERVER_URLS.apiUrl}/auth/verify`, { data: { email, code } });

  await page.keyboard.type(code);

  await expectText(page, /^This code has expired/);
  await captureState(page, 'signin', 'expired-code');
});

test('expired session', async ({ page }) => {
  const login = await createAdministrator();
  await login.client.DELETE('/auth/session');

  await openApp(page, { login });
  await page.evaluate(() => window.rakurs.services.synchronize());

  await expectText(page, 'Your sign-in has expired');
  await captureState(page, 'signin', 'session-expired');
});

test('removed expert', async ({ page }) => {
  const administrator = await createAdministrator();
  const login = await createExpert(administrator);
  await openApp(page, { login });
  await seedInspection(page, 'А123ВС 77', 2);

  await administrator.client.DELETE('/station/experts/{id}', {
    params: { path: { id: login.account.user.id } },
  });
  await page.evaluate(() => window.rakurs.services.synchronize());

  await expectText(page, 'You were removed from the station');
  await captureState(page, 'signin', 'removed');
});
