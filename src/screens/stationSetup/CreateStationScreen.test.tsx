import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { fillField, pressButton } from '../../testing/actions';
import { renderApp } from '../../testing/renderApp';
import { createProblemResponse, type Routes } from '../../testing/stubServer';

function renderCreateStation(routes: Routes = {}) {
  return renderApp({
    url: '/station-setup/create',
    account: buildAccount({ station: null }),
    routes,
  });
}

async function submitValidFields() {
  fillField('Station name', ' ПТО «Восточный» ');
  fillField('Coordinates', '43,1155 131,8855');
  await pressButton('Create station');
}

test('sends the parsed fields and the chosen time zone', async () => {
  const bodies: unknown[] = [];
  await renderCreateStation({
    'POST /stations': async (request) => {
      bodies.push(await request.json());
      return buildAccount();
    },
  });
  await pressButton(/Time zone/);
  fireEvent.press(screen.getByRole('radio', { name: /Vladivostok/ }));

  await submitValidFields();

  expect(bodies).toEqual([
    {
      name: 'ПТО «Восточный»',
      registryNo: null,
      lat: 43.1155,
      lon: 131.8855,
      timeZone: 'Asia/Vladivostok',
    },
  ]);
});

test('continues to the cloud link', async () => {
  const { router } = await renderCreateStation({ 'POST /stations': () => buildAccount() });

  await submitValidFields();

  expect(router.getPathname()).toBe('/cloud-link');
});

test('shows an error beside each invalid field', async () => {
  const { requestLog } = await renderCreateStation();
  fillField('Registry number', '1'.repeat(21));

  await pressButton('Create station');

  expect(screen.getByText('Enter a name of 2 to 80 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 20 characters.')).toBeOnTheScreen();
  expect(screen.getByText(/^Use your position, set the pin/)).toBeOnTheScreen();
  expect(requestLog).not.toContain('POST /stations');
});

test('the current position fills the coordinates and shows its accuracy', async () => {
  const { device } = await renderCreateStation();
  device.location.getFix.mockResolvedValue({
    lat: 55.75,
    lon: 37.62,
    accuracyMeters: 12,
    timestamp: Date.now(),
  });

  await pressButton('Use current position');

  expect(await screen.findByText('Your position, accurate to 12 m.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('55.750000, 37.620000');
});

test('a denied location permission asks to drag the pin', async () => {
  const { device } = await renderCreateStation();
  device.location.permission.request.mockResolvedValue('denied');

  await pressButton('Use current position');

  expect(await screen.findByText(/^Drag the pin on the map by hand/)).toBeOnTheScreen();
  expect(device.location.getFix).not.toHaveBeenCalled();
});

test('moving the pin fills the coordinates', async () => {
  await renderCreateStation();

  fireEvent(screen.getByTestId('pin-map'), 'pointChange', { lat: 56.5, lon: 84.97 });

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('56.500000, 84.970000');
});

test('a missing fix is explained', async () => {
  await renderCreateStation();

  await pressButton('Use current position');

  expect(await screen.findByText('Could not find your position')).toBeOnTheScreen();
});

test('a failed request keeps the fields', async () => {
  await renderCreateStation();

  await submitValidFields();

  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('43,1155 131,8855');
});

test('a retry after a lost response opens the created station', async () => {
  const routes: Routes = {
    'POST /stations': () => createProblemResponse(409, 'alreadyStationMember'),
  };
  const { router } = await renderCreateStation(routes);
  routes['GET /account'] = () => buildAccount();

  await submitValidFields();

  expect(router.getPathname()).toBe('/');
});

test('leaving with typed text needs a confirmation', async () => {
  const { router } = await renderCreateStation();
  fillField('Station name', 'ПТО');

  await pressButton('Back');
  expect(router.getPathname()).toBe('/station-setup/create');

  await pressButton('Leave');
  expect(router.getPathname()).toBe('/station-setup');
});
