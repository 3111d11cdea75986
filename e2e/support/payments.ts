import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { expect, tapButton } from './app';

interface GatewayState {
  status: Schemas['PaymentStatus'];
  isReceiptDelayed?: boolean;
  isUnavailable?: boolean;
}

/** Taps a button that opens the in-app browser, and returns that browser's page. */
export async function openBrowserPage(page: Page, buttonName: string | RegExp) {
  const [browserPage] = await Promise.all([
    page.waitForEvent('popup'),
    tapButton(page, buttonName),
  ]);
  await browserPage.waitForLoadState();
  return browserPage;
}

/** Starts a payment for the selected plan, and returns its `payUrl`. */
export async function startPayment(page: Page) {
  const bankPage = await openBrowserPage(page, 'Pay via SBP');
  await bankPage.close();
  return bankPage.url();
}

export async function setGatewayState(payUrl: string, state: GatewayState) {
  const response = await fetch(`${payUrl}/state`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(state),
  });
  expect(response.status).toBe(204);
}
