import { screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { advanceTime, pressButton } from '../../testing/actions';
import { buildPayment, PAID, renderSubscription } from '../../testing/renderSubscription';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => {}),
}));

test('an unpaid payment has no receipt', async () => {
  await renderSubscription({ payments: [buildPayment({ status: 'failed' })] });

  expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
});

test('a receipt opens at its signed URL', async () => {
  const receiptUrl = 'https://api.example.com/receipts/payment-1?signature=abc';
  await renderSubscription({
    payments: [buildPayment(PAID)],
    routes: { 'GET /payments/payment-1/receipt': () => ({ receiptUrl }) },
  });

  await pressButton(/9\sDecember\s2026/);

  expect(openBrowserAsync).toHaveBeenCalledWith(receiptUrl);
});

test('a failed request for a receipt is reported', async () => {
  await renderSubscription({ payments: [buildPayment(PAID)] });

  await pressButton(/9\sDecember\s2026/);

  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
});

test('a delayed receipt becomes available by itself', async () => {
  const { server } = await renderSubscription({
    payments: [buildPayment({ ...PAID, isReceiptReady: false })],
  });
  await screen.findByText('Receipt is being prepared');

  server.payments = [buildPayment(PAID)];
  await advanceTime(3000);

  expect(await screen.findByRole('button', { name: /9\sDecember\s2026/ })).toBeOnTheScreen();
});
