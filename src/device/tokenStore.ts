import * as SecureStore from 'expo-secure-store';

import { getDocumentFile } from './fileStore';
import type { TokenStore } from './types';

const TOKEN_KEY = 'session-token';
/** The iOS keychain survives a reinstall and this file does not, which marks a token as left over. */
const INSTALL_MARKER_PATH = 'install-marker';
/** The background task reads the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async readToken() {
    if (!getDocumentFile(INSTALL_MARKER_PATH).exists) return null;
    return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    getDocumentFile(INSTALL_MARKER_PATH).create({ overwrite: true });
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
