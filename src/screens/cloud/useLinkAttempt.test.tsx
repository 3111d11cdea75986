import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { renderCloudLink } from '../../testing/renderCloudLink';
import { advanceTime, pressButton } from '../../testing/actions';
import { createProblemResponse } from '../../testing/stubServer';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  makeRedirectUri: ({ path }: { path: string }) => `rakurs://${path}`,
}));

const openAuthSession = jest.mocked(openAuthSessionAsync);
const VALID_QUERY = 'completionCode=valid-code';

function mockRedirect(query: string) {
  openAuthSession.mockResolvedValue({ type: 'success', url: `rakurs://cloud-callback?${query}` });
}

async function openDeepLink(query: string) {
  act(() => router.navigate(`/cloud-callback?${query}`));
  await advanceTime(0);
}

beforeEach(() => {
  openAuthSession.mockReset().mockResolvedValue({ type: WebBrowserResultType.DISMISS });
});

test('opens the consent page of the chosen provider', async () => {
  await renderCloudLink();

  await pressButton('Link Google Drive');

  expect(openAuthSession).toHaveBeenCalledWith(
    'https://consent.example/google',
    'rakurs://cloud-callback',
  );
});

test('ignores taps while the consent page is open', async () => {
  openAuthSession.mockReturnValue(new Promise(() => {}));
  await renderCloudLink();
  await pressButton('Link Yandex Disk');
  await screen.findByText('Waiting for your permission');

  await pressButton('Link Yandex Disk');
  await pressButton('Link Google Drive');

  expect(openAuthSession).toHaveBeenCalledTimes(1);
});

test.each([
  [VALID_QUERY, 'Linked'],
  ['completionCode=used-code', /sign-in page has expired/],
  ['error=denied', 'Access not allowed'],
  ['error=expired', /sign-in page has expired/],
  ['error=failed', /drive is not answering/],
])('a redirect with %s shows %s', async (query, expectedText) => {
  mockRedirect(query);
  await renderCloudLink();

  await pressButton('Link Yandex Disk');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('reports a closed consent page', async () => {
  await renderCloudLink();

  await pressButton('Link Yandex Disk');

  expect(await screen.findByText('Linking cancelled')).toBeOnTheScreen();
});

test('reports a phone without a browser', async () => {
  openAuthSession.mockRejectedValue(new Error('No matching browser activity found'));
  await renderCloudLink();

  await pressButton('Link Yandex Disk');

  expect(await screen.findByText(/this phone has a browser/)).toBeOnTheScreen();
});

test('explains a missing scope', async () => {
  mockRedirect(VALID_QUERY);
  await renderCloudLink({
    routes: { 'POST /cloud/link': () => createProblemResponse(400, 'cloudScopeMissing') },
  });

  await pressButton('Link Google Drive');

  expect(await screen.findByText(/tick every permission/)).toBeOnTheScreen();
});

test('a deep link completes a session that was reported as dismissed', async () => {
  await renderCloudLink();
  await pressButton('Link Yandex Disk');

  await openDeepLink(VALID_QUERY);

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
  expect(screen.queryByText(/Linking cancelled|Could not link/)).not.toBeOnTheScreen();
});

test('a deep link adds no screen to the history', async () => {
  const app = await renderCloudLink();

  await openDeepLink(VALID_QUERY);
  await pressButton('Done');

  expect(app.router.getPathname()).toBe('/');
});

test('a code from both the session and a deep link is submitted once', async () => {
  mockRedirect(VALID_QUERY);
  const { requestLog } = await renderCloudLink();
  await pressButton('Link Yandex Disk');

  await openDeepLink(VALID_QUERY);

  expect(requestLog.filter((line) => line === 'POST /cloud/link')).toHaveLength(1);
});

test('a second denial by deep link is reported as a denial', async () => {
  await renderCloudLink();
  await openDeepLink('error=denied');
  await pressButton('Link Yandex Disk');

  await openDeepLink('error=denied');

  expect(await screen.findByText('Access not allowed')).toBeOnTheScreen();
});

test('a deep link that starts the app completes the link', async () => {
  await renderCloudLink({ url: `/cloud-callback?${VALID_QUERY}` });

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});
