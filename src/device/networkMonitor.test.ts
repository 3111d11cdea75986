import { configure, refresh } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test.each([
  ['wifi', true, false, 'wifi'],
  ['vpn', true, false, 'wifi'],
  ['vpn', true, true, 'cellular'],
  ['cellular', true, true, 'cellular'],
  ['unknown', null, false, 'cellular'],
  ['none', false, false, 'none'],
])(
  'type %s with isConnected=%s and isConnectionExpensive=%s counts as %s',
  async (type, isConnected, isConnectionExpensive, expected) => {
    jest
      .mocked(refresh)
      .mockResolvedValue({ type, isConnected, details: { isConnectionExpensive } } as never);

    expect(await createNetworkMonitor().getConnection()).toBe(expected);
  },
);

test('the probe that calls Google is off', () => {
  createNetworkMonitor();

  expect(jest.mocked(configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});
