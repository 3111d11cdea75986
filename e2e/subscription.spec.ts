import { expect, expectText, openApp, openTab, tapButton, test } from './support/app';
import { openBrowserPage, setGatewayState, startPayment } from './support/payments';
import { createAdministrator, executeSql, setTrialDaysLeft } from './support/server';

test('acceptance 8: after the trial, "New inspection" asks to renew and the log stays viewable', async ({
  page,
}) => {
  const login = await createAdministrator();
  await openApp(page, { login });
  await expectText(page, 'No inspections yet');
  await page.evaluate(() =>
    window.rakurs.services.editor.startInspection({ plate: 'А123ВС 77', note: null }),
  );
  setTrialDaysLeft(login, 0);
  await page.reload();
  await expectText(page, 'Read-only mode');

  await tapButton(page, 'New inspection');

  await expectText(page, 'Renew to start an inspection');
  await tapButton(page, 'Not now');
  await expectText(page, 'In progress');
  await expect(page).toHaveURL('/');
});

test('paying from the Renew prompt allows new inspections again', async ({ page }) => {
  const login = await createAdministrator();
  setTrialDaysLeft(login, -1);
  await openApp(page, { login });
  await expectText(page, 'Read-only mode');
  await tapButton(page, 'New inspection');
  await tapButton(page, 'Renew');

  await setGatewayState(await startPayment(page), { status: 'paid' });
  await expectText(page, 'Subscription active');

  await openTab(page, 'Log');
  await tapButton(page, 'New inspection');
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('acceptance 9: a monthly SBP payment shows as paid, adds a month and has a receipt', async ({
  page,
}) => {
  const login = await createAdministrator();
  executeSql(
    `UPDATE stations SET paid_until = '2099-03-10T09:00Z' WHERE station_id = '${login.account.station!.id}'`,
  );
  await openApp(page, { login, path: '/subscription' });
  await expectText(page, 'Paid until 10 March 2099');

  await page.getByRole('radio', { name: 'Monthly' }).click();
  const bankPage = await openBrowserPage(page, 'Pay via SBP');
  await bankPage.getByRole('button', { name: 'Pay' }).click();
  await expect(bankPage.getByText('Paid. Return to the app.')).toBeVisible();
  await bankPage.close();

  await expectText(page, 'Paid');
  await expectText(page, 'Paid until 10 April 2099');
  const receiptPage = await openBrowserPage(page, /Monthly · 990/);
  await expect(receiptPage.getByText('990,00 ₽', { exact: true })).toBeVisible();
});

test('a pending payment survives a restart of the app', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path: '/subscription' });
  const payUrl = await startPayment(page);

  await page.reload();
  await expectText(page, 'Waiting for payment');
  await setGatewayState(payUrl, { status: 'paid' });

  await expectText(page, 'Paid');
});
