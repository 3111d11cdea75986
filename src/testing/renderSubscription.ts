import { screen } from 'expo-router/testing-library';

import type { Account, Schemas } from '../api/types';
import { buildAccount } from './accounts';
import { renderApp } from './renderApp';
import type { Routes } from './stubServer';

type Payment = Schemas['Payment'];

const OFFERS: Schemas['PlanOffer'][] = [
  { plan: 'month', amountKopecks: 99_000, paidUntil: '2099-02-08T22:00:00Z' },
  { plan: 'year', amountKopecks: 990_000, paidUntil: '2100-01-08T22:00:00Z' },
];

export const PAID: Partial<Payment> = {
  status: 'paid',
  paidAt: '2026-12-09T10:00:00Z',
  isReceiptReady: true,
};

export function buildPayment(changes: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    stationId: 'station-1',
    plan: 'month',
    amountKopecks: 99_000,
    status: 'pending',
    sbpPaymentId: 'sbp-1',
    payUrl: 'https://bank.example/pay/1',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 15 * 60_000).toISOString(),
    paidAt: null,
    isReceiptReady: false,
    ...changes,
  };
}

/** Opens the Subscription tab. A test changes the returned `server` to change later responses. */
export async function renderSubscription({
  account = buildAccount(),
  payments = [],
  routes: routeOverrides,
}: { account?: Account; payments?: Payment[]; routes?: Routes } = {}) {
  const server = { account, payments };
  const routes: Routes = {
    'GET /account': () => ({ ...server.account, serverTime: new Date().toISOString() }),
    'GET /plans': () => OFFERS,
    'GET /payments': () => server.payments,
    'GET /payments/*': ({ url }) => server.payments.find(({ id }) => url.endsWith(id)),
    'POST /payments': async (request) => {
      server.payments = [buildPayment(await request.json())];
      return server.payments[0];
    },
    ...routeOverrides,
  };
  const app = await renderApp({ url: '/subscription', account, routes });
  await screen.findByRole('heading', { name: 'Subscription' });
  return { ...app, server, routes };
}
