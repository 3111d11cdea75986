import { expect, getVisibleText, openApp, test } from './support/app';
import { openBrowserPage, setGatewayState, startPayment } from './support/payments';
import { createAdministrator, executeSql } from './support/server';

test('acceptance 9: a monthly SBP payment shows as paid, adds a month and has a receipt', async ({
  page,
}) => {
  const login = await createAdministrator();
  executeSql(
    `UPDATE stations SET paid_until = '2099-03-10T09:00Z' WHERE station_id = '${login.account.station!.id}'`,
  );
  await openApp(page, { login, path: '/subscription' });
  await expect(getVisibleText(page, 'Paid until 10 March 2099')).toBeVisible();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  const bankPage = await openBrowserPage(page, 'Pay via SBP');
  await bankPage.getByRole('button', { name: 'Pay' }).click();
  await expect(bankPage.getByText('Paid. Return to the app.')).toBeVisible();
  await bankPage.close();

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await expect(getVisibleText(page, 'Paid until 10 April 2099')).toBeVisible();
  const receiptPage = await openBrowserPage(page, /Monthly · 990/);
  await expect(receiptPage.getByText('990,00 ₽', { exact: true })).toBeVisible();
});

test('a pending payment survives a restart of the app', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path: '/subscription' });
  const payUrl = await startPayment(page);

  await page.reload();
  await expect(getVisibleText(page, 'Waiting for payment')).toBeVisible();
  await setGatewayState(payUrl, { status: 'paid' });

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});
