import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, fillField, pressButton } from '../../testing/actions';
import { buildUnsentInspection, storeInspections } from '../../testing/inspections';
import { renderApp } from '../../testing/renderApp';
import { createProblemResponse } from '../../testing/stubServer';
import { createTestDevice } from '../../testing/testDevice';

async function submitEmail(email = 'admin@example.com') {
  fillField('E-mail', email);
  fireEvent.press(screen.getByRole('checkbox', { checked: false }));
  await pressButton('Get code');
}

function renderSignIn(handleCodeRequest: (request: Request) => unknown = () => {}) {
  return renderApp({ account: null, routes: { 'POST /auth/code': handleCodeRequest } });
}

test('requests a code for the normalized address, in the language of the app', async () => {
  const bodies: unknown[] = [];
  await renderSignIn(async (request) => void bodies.push(await request.json()));

  await submitEmail(' Admin+PTO@Example. com');

  expect(await screen.findByText('admin+pto@example.com')).toBeOnTheScreen();
  expect(bodies).toEqual([{ email: 'admin+pto@example.com', language: 'en' }]);
});

test('sends no request without consent', async () => {
  const { requestLog } = await renderSignIn();
  fillField('E-mail', 'admin@example.com');

  await pressButton('Get code');

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
  expect(requestLog).not.toContain('POST /auth/code');
});

test('sends no request for an invalid address', async () => {
  const { requestLog } = await renderSignIn();

  await submitEmail('admin@example');

  expect(screen.getByText(/^Check the address/)).toBeOnTheScreen();
  expect(requestLog).not.toContain('POST /auth/code');
});

test('ignores a second submission while the request is pending', async () => {
  const { requestLog } = await renderSignIn(() => new Promise(() => {}));
  await submitEmail();

  fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
  await pressButton('Get code');

  expect(requestLog).toEqual(['POST /auth/code']);
});

test('shows a retry message when the request times out', async () => {
  await renderSignIn(() => new Promise(() => {}));
  await submitEmail();

  await advanceTime(20_000);

  expect(await screen.findByText('The server is slow to answer. Try again.')).toBeOnTheScreen();
});

test('says when a rate limit ends', async () => {
  await renderSignIn(() =>
    createProblemResponse(429, 'tooManyRequests', { retryAfterSeconds: 2530 }),
  );

  await submitEmail();

  expect(await screen.findByText('Too many tries. Try again in 43 min.')).toBeOnTheScreen();
});

test('opens the privacy page before sign-in', async () => {
  await renderSignIn();

  await pressButton('What we store and why');

  expect(await screen.findByRole('heading', { name: 'Deleting your data' })).toBeOnTheScreen();
});

test.each([
  ['unauthenticated', 'Your sign-in has expired'],
  ['removedFromStation', 'You were removed from the station'],
] as const)('explains a session that ended with %s', async (code, expectedText) => {
  await renderApp({ routes: { 'GET /account': () => createProblemResponse(401, code) } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a removed expert to share their unsent photos', async () => {
  const device = createTestDevice();
  await storeInspections(device, [buildUnsentInspection()]);
  await renderApp({
    device,
    routes: { 'GET /account': () => createProblemResponse(401, 'removedFromStation') },
  });

  expect(await screen.findByRole('button', { name: /8 photos/ })).toBeOnTheScreen();
});
