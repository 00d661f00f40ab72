import type { LocalAuthenticationOptions } from 'expo-local-authentication';
import { createHash, randomBytes } from 'node:crypto';

import type { Biometrics, Device, KeyValues } from '@/services/device/Device';

import { afresh } from './doubles/app';

const LEVELS = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

function biometricsWith(offered: string, level = LEVELS.BIOMETRIC_STRONG): Biometrics {
  async function authenticateAsync(options: LocalAuthenticationOptions) {
    if (offered === 'no prompt') throw new Error('The activity is gone');
    if (offered === 'the passcode') return { success: !options.disableDeviceFallback };
    if (offered === 'a weak scan') return { success: options.biometricsSecurityLevel !== 'strong' };
    return { success: offered === 'a finger' };
  }
  return afresh(() => require('@/services/device/phone/biometrics').biometrics, {
    'expo-local-authentication': {
      SecurityLevel: LEVELS,
      getEnrolledLevelAsync: async () => level,
      authenticateAsync,
    },
  });
}

function keychain() {
  const items = new Map<string, { value: string; keychainAccessible: string }>();
  const getItemAsync = jest.fn(async (key: string) => items.get(key)?.value ?? null);
  const adapters: Pick<Device, 'secrets' | 'hashing'> = afresh(
    () => require('@/services/device/phone/secrets'),
    {
      'expo-secure-store': {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
        getItemAsync,
        setItemAsync: async (key: string, value: string, options: { keychainAccessible: string }) =>
          void items.set(key, { value, ...options }),
      },
      'expo-crypto': {
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        getRandomBytesAsync: async (count: number) => randomBytes(count),
        digestStringAsync: async (algorithm: string, text: string) =>
          createHash(algorithm).update(text).digest('hex'),
      },
    },
  );
  return { ...adapters, items, getItemAsync };
}

test.each([
  ['a finger', true, true],
  ['the passcode', false, true],
  ['a weak scan', false, true],
  ['Cancel', false, false],
  ['no prompt', false, false],
])('given %s, a scan says %s and the owner’s check says %s', async (offered, scan, owner) => {
  const biometrics = biometricsWith(offered);
  expect(await biometrics.scan('Open')).toBe(scan);
  expect(await biometrics.confirmOwner('Open')).toBe(owner);
});

test('only a strong face or finger counts as biometrics', async () => {
  const found = Object.values(LEVELS).map((level) => biometricsWith('a finger', level).enrolled());
  expect(await Promise.all(found)).toEqual(['none', 'passcode', 'passcode', 'biometric']);
});

test('a secret stays on this device, and a failed read is not taken for a missing one', async () => {
  const { secrets, items, getItemAsync } = keychain();
  expect(await secrets.get('lock')).toBeNull();
  await secrets.set('lock', 'hash');
  expect(await secrets.get('lock')).toBe('hash');
  expect(items.get('lock')!.keychainAccessible).toBe('this device only');

  getItemAsync.mockRejectedValue(new Error('The keychain is locked'));
  await expect(secrets.get('lock')).rejects.toThrow('locked');
});

test('hashing is SHA-256 in hexadecimal, with salt of the length asked for', async () => {
  const { hashing } = keychain();
  expect(await hashing.sha256('abc')).toMatch(/^ba7816bf\w{48}f20015ad$/);
  expect(await hashing.randomBytes(16)).toHaveLength(16);
});

test('values are kept one by one, and a failed write is reported', async () => {
  const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  const keyValues: KeyValues = afresh(
    () => require('@/services/device/phone/keyValues').keyValues,
    {
      '@react-native-async-storage/async-storage': storage,
    },
  );
  await keyValues.set('boards', '1');
  await keyValues.set('draft', '2');
  await keyValues.remove('draft');
  expect([await keyValues.keys(), await keyValues.get('boards')]).toEqual([['boards'], '1']);

  storage.setItem.mockRejectedValueOnce(new Error('The database is full'));
  await expect(keyValues.set('boards', '3')).rejects.toThrow('full');
});
