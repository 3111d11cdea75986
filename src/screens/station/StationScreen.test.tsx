import { screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { fillField, pressButton } from '../../testing/actions';
import { renderApp } from '../../testing/renderApp';

test('saved details appear in Settings', async () => {
  const { router } = await renderApp({
    url: '/settings',
    routes: { 'PUT /station': async (request) => buildAccount({ station: await request.json() }) },
  });
  await pressButton(/ПТО «Северный»/);
  fillField('Station name', 'ПТО «Южный»');

  await pressButton('Save');

  expect(router.getPathname()).toBe('/settings');
  expect(screen.getByRole('button', { name: /ПТО «Южный»/ })).toHaveTextContent(
    /55.879412, 37.545108/,
  );
});

test('an expert sees the details without a form', async () => {
  await renderApp({ url: '/station', account: buildAccount({ user: { role: 'expert' } }) });

  expect(await screen.findByText('Moscow · UTC+3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
