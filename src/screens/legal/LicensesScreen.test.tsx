import { screen } from 'expo-router/testing-library';

import { paragraphIndexesByPackage } from '../../../assets/licenses.json';
import { dependencies } from '../../../package.json';
import { pressButton } from '../../testing/actions';
import { renderApp } from '../../testing/renderApp';

test('the file from `npm run generate:licenses` lists every dependency', () => {
  const missingNames = Object.keys(dependencies).filter(
    (name) => !(name in paragraphIndexesByPackage),
  );

  expect(missingNames).toEqual([]);
});

test('a font shows the Open Font License', async () => {
  await renderApp({ url: '/licenses' });

  await pressButton('@expo-google-fonts/inter');

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

test('the map data is credited', async () => {
  await renderApp({ url: '/licenses' });

  expect(await screen.findByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
