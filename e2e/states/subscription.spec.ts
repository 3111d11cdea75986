import type { Page } from '@playwright/test';

import { expect, expectText, openApp, setConditions, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { setGatewayState, startPayment } from '../support/payments';
import { createAdministrator, createExpert, setTrialDaysLeft } from '../support/server';

async function openSubscription(page: Page, trialDaysLeft = 23) {
  const login = await createAdministrator();
  setTrialDaysLeft(login, trialDaysLeft);
  await openApp(page, { login, path: '/subscription' });
}

test('subscription: from the trial to a receipt', async ({ page }) => {
  await openSubscription(page);
  await expectText(page, 'No receipts yet');
  await captureState(page, 'subscription', 'trial');

  const payUrl = await startPayment(page);
  await expectText(page, 'Waiting for payment');
  await captureState(page, 'subscription', 'pending');

  await setGatewayState(payUrl, { status: 'pending', isUnavailable: true });
  await expectText(page, 'Cannot check the payment');
  await captureState(page, 'subscription', 'polling-failure');

  await setGatewayState(payUrl, { status: 'paid', isReceiptDelayed: true });
  await expectText(page, 'Receipt is being prepared');
  await captureState(page, 'subscription', 'receipt-pending');

  await setGatewayState(payUrl, { status: 'paid' });
  await expect(page.getByRole('button', { name: 'Monthly ·' })).toBeVisible();
  await expectText(page, 'Paid');
  await captureState(page, 'subscription', 'payment-paid');

  await page.reload();
  await expectText(page, 'Pay via SBP');
  await captureState(page, 'subscription', 'paid');
});

test('subscription: unsuccessful payments', async ({ page }) => {
  await openSubscription(page, 3);
  await setGatewayState(await startPayment(page), { status: 'failed' });
  await expectText(page, 'Payment failed');
  await captureState(page, 'subscription', 'payment-failed');

  await setGatewayState(await startPayment(page), { status: 'expired' });
  await expectText(page, 'Payment expired');
  await captureState(page, 'subscription', 'payment-expired');
});

test('subscription: ended, then offline', async ({ page }) => {
  await openSubscription(page, -1);
  await expectText(page, 'Trial ended');
  await expectText(page, 'Pay via SBP');
  await captureState(page, 'subscription', 'ended');

  await setConditions(page, { connection: 'none' });
  await expectText(page, 'Offline');
  await captureState(page, 'subscription', 'offline');
});

test('subscription: load failure and loading', async ({ page }) => {
  await page.route('**/plans', (route) => route.abort());
  await openSubscription(page);
  await expectText(page, 'Could not load');
  await captureState(page, 'subscription', 'load-failed');

  await page.route('**/plans', () => {});
  await tapButton(page, 'Retry');
  await expectText(page, 'Receipts');
  await captureState(page, 'subscription', 'loading');
});

test('subscription: expert', async ({ page }) => {
  const login = await createExpert(await createAdministrator());
  await openApp(page, { login, path: '/subscription' });

  await expectText(page, 'Ask your administrator');
  await captureState(page, 'subscription', 'expert');
});
