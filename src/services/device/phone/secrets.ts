import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import {
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { Hashing, Secrets } from '../Device';

const thisDeviceOnly = (): SecureStoreOptions => ({
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
});

export const secrets: Secrets = {
  get: (key) => getItemAsync(key, thisDeviceOnly()),
  set: (key, value) => setItemAsync(key, value, thisDeviceOnly()),
};

export const hashing: Hashing = {
  randomBytes: (count) => getRandomBytesAsync(count),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
