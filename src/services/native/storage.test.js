import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { createCacheStorage } from './cacheStorage';
import { createSecureStorage } from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-crypto', () => require('../../../dev/testing/mocks/expoCrypto'));

beforeEach(() => AsyncStorage.clear());

it('ignores keychain values of an earlier installation', async () => {
  await createSecureStorage().setItem('tokens', 'secret');

  await AsyncStorage.clear();

  expect(await createSecureStorage().getItem('tokens')).toBeNull();
});

it('reads a cached value after a restart', async () => {
  await createCacheStorage(createSecureStorage()).setItem('draft', 'Müller 🚣');

  expect(await createCacheStorage(createSecureStorage()).getItem('draft')).toBe('Müller 🚣');
});

it('drops the zero bytes that follow the plaintext in an oversized buffer', async () => {
  const storage = createCacheStorage(createSecureStorage());
  await storage.setItem('draft', '{}');
  jest
    .spyOn(jest.requireMock('expo-crypto'), 'aesDecryptAsync')
    .mockResolvedValueOnce(new TextEncoder().encode('{}\0\0\0\0'));

  expect(await storage.getItem('draft')).toBe('{}');
});

it('writes no plaintext to AsyncStorage', async () => {
  await createCacheStorage(createSecureStorage()).setItem('draft', 'private answer');

  expect(atob(await AsyncStorage.getItem('cache:draft'))).not.toContain('private answer');
});

it('applies a removal after an unfinished earlier write', async () => {
  const storage = createCacheStorage(createSecureStorage());

  await Promise.all([
    storage.setItem('membership.1.draft', 'text'),
    storage.removeByPrefix('membership.1'),
  ]);

  expect(await storage.getItem('membership.1.draft')).toBeNull();
});

it('leaves keptKeys out of a removal by prefix', async () => {
  const storage = createCacheStorage(createSecureStorage());
  await storage.setItem('membership.1.drafts', 'text');

  await storage.removeByPrefix('membership.1.', { keptKeys: ['membership.1.drafts'] });

  expect(await storage.getItem('membership.1.drafts')).toBe('text');
});

it('runs an operation after the previous one failed', async () => {
  const storage = createCacheStorage(createSecureStorage());
  await storage.setItem('draft', 'first');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(storage.setItem('draft', 'second')).rejects.toThrow('ENOSPC');

  expect(await storage.getItem('draft')).toBe('first');
});

// Phones hold these key names and this ciphertext layout, so never edit them.
it('decrypts a value that version 1.0.0 stored', async () => {
  await setItemAsync('cacheEncryptionKey', 'BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwc=');
  await AsyncStorage.setItem('installed:cacheEncryptionKey', 'true');
  await AsyncStorage.setItem(
    'cache:draft',
    '7dR5FGufjFvUf7kLxpHX9dYh8cjXy5TjiRQ1Lm6CHwmiXU7zBpph1g==',
  );

  expect(await createCacheStorage(createSecureStorage()).getItem('draft')).toBe('Müller 🚣');
});
