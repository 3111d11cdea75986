import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../testing/renderApp';

test('an unknown route leads back to the log', async () => {
  await renderApp({ url: '/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));

  expect(await screen.findByRole('heading', { name: 'Log' })).toBeOnTheScreen();
});
