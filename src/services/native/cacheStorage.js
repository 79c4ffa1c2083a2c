import AsyncStorage from '@react-native-async-storage/async-storage';
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

const KEY_PREFIX = 'cache:';
const ENCRYPTION_KEY_NAME = 'cacheEncryptionKey';

async function loadEncryptionKey(secureStorage) {
  const encodedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (encodedKey) return AESEncryptionKey.import(encodedKey, 'base64');
  // Entries written under a lost key cannot be decrypted.
  await removeByPrefix('');
  const encryptionKey = await AESEncryptionKey.generate();
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, await encryptionKey.encoded('base64'));
  return encryptionKey;
}

async function removeByPrefix(prefix, { keptKeys = [] } = {}) {
  const keys = await AsyncStorage.getAllKeys();
  const matchingKeys = keys.filter(
    (key) =>
      key.startsWith(KEY_PREFIX + prefix) && !keptKeys.includes(key.slice(KEY_PREFIX.length)),
  );
  if (matchingKeys.length > 0) await AsyncStorage.multiRemove(matchingKeys);
}

/** AsyncStorage encrypted with AES-GCM under a key kept in `secureStorage`. */
export function createCacheStorage(secureStorage) {
  let encryptionKey;
  let lastOperation = Promise.resolve();

  // Encryption is asynchronous; without ordering, an earlier write could undo a later removal.
  function enqueueOperation(operation) {
    async function runOperation() {
      encryptionKey ??= await loadEncryptionKey(secureStorage);
      return operation();
    }
    // The previous operation's error goes to its own caller, and does not stop the queue.
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  async function readValue(key) {
    const ciphertext = await AsyncStorage.getItem(KEY_PREFIX + key);
    if (ciphertext === null) return null;
    // Android's fromCombined accepts bytes only, although its type also allows Base64.
    const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(bytes), encryptionKey);
    // Android returns the cipher's whole output buffer, which may be longer than the plaintext.
    return new TextDecoder().decode(plaintext).replace(/\0+$/, '');
  }

  async function writeValue(key, value) {
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(value), encryptionKey);
    await AsyncStorage.setItem(KEY_PREFIX + key, await sealedData.combined('base64'));
  }

  return {
    getItem: (key) => enqueueOperation(() => readValue(key)),
    setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
    removeItem: (key) => enqueueOperation(() => AsyncStorage.removeItem(KEY_PREFIX + key)),
    removeByPrefix: (prefix, options) => enqueueOperation(() => removeByPrefix(prefix, options)),
  };
}
