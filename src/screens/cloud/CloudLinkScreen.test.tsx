import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { renderApp } from '../../testing/renderApp';
import { buildCloudSettings, renderCloudLink } from '../../testing/renderCloudLink';
import { pressButton } from '../../testing/actions';
import { createProblemResponse } from '../../testing/stubServer';

const FAILING_LOAD = { 'GET /cloud': () => createProblemResponse(500, 'internal') };

async function typeRootDirectory(name: string) {
  await pressButton(/Root folder/);
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
}

test('offers Yandex Disk first', async () => {
  await renderCloudLink();

  const [firstButton] = await screen.findAllByRole('button', { name: /^Link / });

  expect(firstButton).toHaveTextContent('Link Yandex Disk');
});

test('explains a server that offers no provider', async () => {
  const settings = { ...buildCloudSettings(null), offeredProviders: [] };

  await renderCloudLink({ routes: { 'GET /cloud': () => settings } });

  expect(await screen.findByText('No drive is available yet')).toBeOnTheScreen();
});

test('Skip opens the Log even when the settings cannot load', async () => {
  const { router } = await renderCloudLink({ routes: FAILING_LOAD });

  await pressButton('Skip');

  expect(router.getPathname()).toBe('/');
});

test('Retry loads the settings after a failure', async () => {
  const { routes } = await renderCloudLink({ routes: FAILING_LOAD });
  await screen.findByText('Could not load');
  routes['GET /cloud'] = () => buildCloudSettings({});

  await pressButton('Retry');

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test('redirects an expert to the Log', async () => {
  const account = buildAccount({ user: { role: 'expert' } });

  const { router } = await renderApp({ url: '/cloud-link', account });

  expect(router.getPathname()).toBe('/');
});

test.each([
  [{}, 'station-login'],
  [{}, 'Apps / Rakurs / Inspections'],
  [{}, '3 GB free of 5 GB'],
  [{ space: { usedBytes: 6 * 1024 ** 3, totalBytes: 5 * 1024 ** 3 } }, '0 KB free of 5 GB'],
  [{ space: { usedBytes: 1024 ** 3, totalBytes: null } }, '1 GB used'],
  [{ space: null }, /The drive is not answering/],
  [{ state: 'full', space: { usedBytes: 100, totalBytes: 100 } }, /Free up space/],
  [{ state: 'full' }, /30-day upload limit/],
  [{ state: 'relinkRequired' }, 'Relink cloud'],
] as const)('a link with %j shows %s', async (link, expectedText) => {
  await renderCloudLink({ link });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a saved root directory', async () => {
  await renderCloudLink({ link: {} });
  await typeRootDirectory('Техосмотр');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Техосмотр/ })).toBeOnTheScreen();
});

test('keeps a refused root directory in the field, beside the cause', async () => {
  const routes = {
    'PUT /cloud/root-directory': () => createProblemResponse(400, 'invalidRootDirectory'),
  };
  await renderCloudLink({ link: {}, routes });
  await typeRootDirectory('a/b');

  await pressButton('Save');

  expect(await screen.findByText(/no slash or colon/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a/b')).toBeOnTheScreen();
});

test('keeps a typed root directory when the sheet is reopened', async () => {
  await renderCloudLink({ link: {} });
  await typeRootDirectory('Техосмотр');

  await pressButton('Close');
  await pressButton(/Root folder/);

  expect(screen.getByDisplayValue('Техосмотр')).toBeOnTheScreen();
});
