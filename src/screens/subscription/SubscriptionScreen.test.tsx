import { act, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { advanceTime, pressButton } from '../../testing/actions';
import { renderSubscription } from '../../testing/renderSubscription';
import { createProblemResponse } from '../../testing/stubServer';
import { DAY_MS } from '../../testing/TestPhone';

const PAST = '2020-01-01T00:00:00Z';

test('a new station has 30 trial days', async () => {
  await renderSubscription();

  expect(screen.getByRole('heading', { name: 'Free trial' })).toBeOnTheScreen();
  expect(screen.getByLabelText('30 days left')).toBeOnTheScreen();
});

test('a period bought just now does not round up to an extra day', async () => {
  const { services } = await renderSubscription();
  await advanceTime(30_000);
  const paidUntil = new Date(Date.now() + 31 * DAY_MS).toISOString();

  await act(() => services.session.saveAccount(buildAccount({ station: { paidUntil } })));

  expect(await screen.findByLabelText('31 days left')).toBeOnTheScreen();
});

test('the paid-until date is in station time', async () => {
  await renderSubscription({
    account: buildAccount({ station: { paidUntil: '2099-02-28T22:00:00Z' } }),
  });

  expect(screen.getByText('Paid until 1 March 2099')).toBeOnTheScreen();
});

test('a paid period that ends within the trial is still shown', async () => {
  const paidUntil = new Date(Date.now() + 28 * DAY_MS).toISOString();

  await renderSubscription({ account: buildAccount({ station: { paidUntil } }) });

  expect(screen.getByText(/^Paid until/)).toBeOnTheScreen();
});

test.each([
  ['Trial ended', null],
  ['Subscription ended', PAST],
])('an ended period reads "%s"', async (title, paidUntil) => {
  await renderSubscription({
    account: buildAccount({ station: { trialEndsAt: PAST, paidUntil } }),
  });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('each plan shows its price and the resulting date', async () => {
  await renderSubscription();

  const [month, year] = await screen.findAllByRole('radio');

  expect(month).toHaveTextContent(/Monthly.*until 9 February 2099.*990 ₽/);
  expect(year).toHaveTextContent(/Yearly.*−17%.*until 9 January 2100.*9,900 ₽/);
});

test('an expert sees whom to ask, and cannot pay', async () => {
  const { requestLog } = await renderSubscription({
    account: buildAccount({ user: { role: 'expert' } }),
  });

  expect(screen.getByText('admin@example.com')).toBeOnTheScreen();
  expect(requestLog).not.toContain('GET /plans');
});

test('a failed load can be retried', async () => {
  const { routes } = await renderSubscription({
    routes: { 'GET /payments': () => createProblemResponse(500, 'internal') },
  });
  await screen.findByText('Could not load');
  routes['GET /payments'] = () => [];

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Pay via SBP' })).toBeEnabled();
});

test('paying is disabled while offline', async () => {
  const { device } = await renderSubscription();
  const payButton = await screen.findByRole('button', { name: 'Pay via SBP' });

  await act(async () => device.setConnection('none'));

  expect(payButton).toBeDisabled();
});
