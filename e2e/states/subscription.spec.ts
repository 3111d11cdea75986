import type { Page } from '@playwright/test';

import { expect, getVisibleText, openApp, setConditions, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { setGatewayState, startPayment } from '../support/payments';
import { createAdministrator, createExpert, setTrialDaysLeft } from '../support/server';

async function openSubscription(page: Page, trialDaysLeft = 23) {
  const login = await createAdministrator();
  setTrialDaysLeft(login, trialDaysLeft);
  await openApp(page, { login, path: '/subscription' });
}

async function captureWithText(page: Page, state: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, 'subscription', state);
}

test('subscription: from the trial to a receipt', async ({ page }) => {
  await openSubscription(page);
  await captureWithText(page, 'trial', 'No receipts yet');

  const payUrl = await startPayment(page);
  await captureWithText(page, 'pending', 'Waiting for payment');

  await setGatewayState(payUrl, { status: 'pending', isUnavailable: true });
  await captureWithText(page, 'polling-failure', 'Cannot check the payment');

  await setGatewayState(payUrl, { status: 'paid', isReceiptDelayed: true });
  await captureWithText(page, 'receipt-pending', 'Receipt is being prepared');

  await setGatewayState(payUrl, { status: 'paid' });
  await expect(page.getByRole('button', { name: 'Monthly ·' })).toBeVisible();
  await captureWithText(page, 'payment-paid', 'Paid');

  await page.reload();
  await captureWithText(page, 'paid', 'Pay via SBP');
});

test('subscription: unsuccessful payments', async ({ page }) => {
  await openSubscription(page, 3);
  await setGatewayState(await startPayment(page), { status: 'failed' });
  await captureWithText(page, 'payment-failed', 'Payment failed');

  await setGatewayState(await startPayment(page), { status: 'expired' });
  await captureWithText(page, 'payment-expired', 'Payment expired');
});

test('subscription: ended, then offline', async ({ page }) => {
  await openSubscription(page, -1);
  await expect(getVisibleText(page, 'Trial ended')).toBeVisible();
  await captureWithText(page, 'ended', 'Pay via SBP');

  await setConditions(page, { connection: 'none' });
  await captureWithText(page, 'offline', 'Offline');
});

test('subscription: load failure and loading', async ({ page }) => {
  await page.route('**/plans', (route) => route.abort());
  await openSubscription(page);
  await captureWithText(page, 'load-failed', 'Could not load');

  await page.route('**/plans', () => {});
  await tapButton(page, 'Retry');
  await captureWithText(page, 'loading', 'Receipts');
});

test('subscription: expert', async ({ page }) => {
  const login = await createExpert(await createAdministrator());
  await openApp(page, { login, path: '/subscription' });

  await captureWithText(page, 'expert', 'Ask your administrator');
});
