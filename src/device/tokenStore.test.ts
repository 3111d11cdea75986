import * as SecureStore from 'expo-secure-store';

import { fileStore } from './fileStore';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async () => 'token',
  setItemAsync: jest.fn(),
}));

test('the token is stored so that a locked phone can read it', async () => {
  await tokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
  expect(await tokenStore.readToken()).toBe('token');
});

test('a token that the keychain kept across a reinstall is ignored', async () => {
  await tokenStore.writeToken('token');
  await fileStore.deleteFile('install-marker');

  expect(await tokenStore.readToken()).toBeNull();
});
