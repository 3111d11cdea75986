import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const POSITION = { coords: { latitude: 55, longitude: 37, accuracy: 10 }, timestamp: 1 } as never;
const EXPECTED_FIX = { lat: 55, lon: 37, accuracyMeters: 10, timestamp: 1 };
const { getCurrentPositionAsync, getLastKnownPositionAsync } = jest.mocked(Location);

test('the current position becomes a fix', async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await locationProvider.getFix()).toEqual(EXPECTED_FIX);
});

test('after 10 seconds without a position, the cached one is used', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  const fix = locationProvider.getFix();
  jest.advanceTimersByTime(10_000);

  expect(await fix).toEqual(EXPECTED_FIX);
});

test('a phone without location services has no fix', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));
  getLastKnownPositionAsync.mockRejectedValue(new Error('unavailable'));

  expect(await locationProvider.getFix()).toBeNull();
});
