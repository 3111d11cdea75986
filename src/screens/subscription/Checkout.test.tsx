import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { buildAccount } from '../../testing/accounts';
import { advanceTime, pressButton } from '../../testing/actions';
import { buildPayment, PAID, renderSubscription } from '../../testing/renderSubscription';
import { createProblemResponse } from '../../testing/stubServer';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => {}),
}));

const respondWithOutage = () => createProblemResponse(502, 'paymentGatewayUnavailable');

async function startPayment(options?: Parameters<typeof renderSubscription>[0]) {
  const app = await renderSubscription(options);
  await pressButton('Pay via SBP');
  await screen.findByText('Waiting for payment');
  return app;
}

test('paying opens the payment page', async () => {
  await startPayment();

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://bank.example/pay/1');
});

test('the payment is for the selected plan', async () => {
  await renderSubscription();
  fireEvent.press(await screen.findByRole('radio', { name: /Yearly/ }));

  await pressButton('Pay via SBP');

  expect(await screen.findByText(/^Yearly ·/)).toBeOnTheScreen();
});

test('a second tap sends no second request', async () => {
  const createPayment = jest.fn(() => new Promise(() => {}));
  await renderSubscription({ routes: { 'POST /payments': createPayment } });

  await pressButton('Pay via SBP');
  await pressButton('Pay via SBP');

  expect(createPayment).toHaveBeenCalledTimes(1);
});

test('a gateway outage is explained', async () => {
  await renderSubscription({ routes: { 'POST /payments': respondWithOutage } });

  await pressButton('Pay via SBP');

  expect(await screen.findByText(/The bank is not answering/)).toBeOnTheScreen();
});

test('a phone without a browser says so', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));

  await startPayment();

  expect(await screen.findByText('Could not open the link on this phone')).toBeOnTheScreen();
});

test('a pending payment is polled every 3 seconds', async () => {
  const pollPayment = jest.fn(() => buildPayment());
  await startPayment({ routes: { 'GET /payments/*': pollPayment } });
  await advanceTime(1000);
  pollPayment.mockClear();

  await advanceTime(9000);

  expect(pollPayment).toHaveBeenCalledTimes(3);
});

test('polling stops once the payment has its receipt', async () => {
  const { server, requestLog } = await startPayment();
  server.payments = [buildPayment(PAID)];
  await advanceTime(3000);
  await screen.findByText('Paid');
  requestLog.length = 0;

  await advanceTime(9000);

  expect(requestLog).not.toContain('GET /payments/payment-1');
});

test('a confirmed payment shows the new paid-until date', async () => {
  const { server } = await startPayment();

  server.payments = [buildPayment(PAID)];
  server.account = buildAccount({ station: { paidUntil: '2099-02-09T10:00:00Z' } });
  await advanceTime(3000);

  expect(await screen.findByText('Paid until 9 February 2099')).toBeOnTheScreen();
});

test.each(['failed', 'expired'] as const)('a payment that %s can be repeated', async (status) => {
  const { server } = await startPayment();

  server.payments = [buildPayment({ status })];
  await advanceTime(3000);

  expect(await screen.findByText(`Payment ${status}`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay via SBP' })).toBeEnabled();
});

test('polling continues after a failure', async () => {
  const { server, routes } = await startPayment({
    routes: { 'GET /payments/*': respondWithOutage },
  });
  await screen.findByText('Cannot check the payment');

  server.payments = [buildPayment(PAID)];
  routes['GET /payments/*'] = () => server.payments[0];
  await advanceTime(3000);

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('a pending payment resumes after a restart', async () => {
  await renderSubscription({ payments: [buildPayment()] });

  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
});

test('a payment that was abandoned for another plan does not resume', async () => {
  const abandonedPayment = buildPayment({ id: 'payment-2', createdAt: '2026-12-09T09:59:00Z' });

  await renderSubscription({ payments: [abandonedPayment, buildPayment(PAID)] });

  expect(await screen.findByRole('button', { name: 'Pay via SBP' })).toBeOnTheScreen();
});

test('the countdown runs down', async () => {
  await startPayment();

  await advanceTime(90_000);

  expect(screen.getByRole('timer')).toHaveTextContent(/^13:/);
});

test('the payment link can be shared', async () => {
  const { device } = await startPayment();

  await pressButton('Share payment link');

  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://bank.example/pay/1'),
  );
});

test('the plan can be changed while a payment is pending', async () => {
  await startPayment();

  await pressButton('Choose another plan');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
