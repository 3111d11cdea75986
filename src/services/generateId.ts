import { customRandom, urlAlphabet } from 'nanoid';

import type { CryptoProvider } from '../device/types';

const ID_LENGTH = 21;

/** nanoid's default generator needs a global `crypto`, which React Native lacks. */
export function generateId(crypto: CryptoProvider): string {
  return customRandom(urlAlphabet, ID_LENGTH, crypto.getRandomBytes)();
}
