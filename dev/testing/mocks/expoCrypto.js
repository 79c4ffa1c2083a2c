// expo-crypto's AES API on Node's WebCrypto. As on Android, fromCombined takes only bytes.
import { randomBytes, subtle } from 'node:crypto';

const NONCE_LENGTH = 12;

async function createKey(bytes) {
  const cryptoKey = await subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  return { cryptoKey, encoded: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: () => createKey(randomBytes(32)),
  import: (text, encoding) => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined: (bytes) => ({
    iv: bytes.subarray(0, NONCE_LENGTH),
    ciphertext: bytes.subarray(NONCE_LENGTH),
  }),
};

export async function aesEncryptAsync(plaintext, { cryptoKey }) {
  const iv = randomBytes(NONCE_LENGTH);
  const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, cryptoKey, plaintext);
  return {
    combined: async (encoding) => Buffer.concat([iv, Buffer.from(ciphertext)]).toString(encoding),
  };
}

export async function aesDecryptAsync({ iv, ciphertext }, { cryptoKey }) {
  return new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, cryptoKey, ciphertext));
}
