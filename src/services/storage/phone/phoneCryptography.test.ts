import { phoneCryptography } from './phoneCryptography';

// Follows the native modules: a string input is base64, and `fromCombined` on Android rejects it.
jest.mock('expo-crypto', () => {
  const { getRandomValues, subtle } = require('node:crypto');
  const { Platform } = require('react-native');
  const toBytes = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : input);
  const toOutput = (bytes, encoding) =>
    encoding === 'base64' ? Buffer.from(bytes).toString('base64') : Uint8Array.from(bytes);
  return {
    AESKeySize: { AES256: 256 },
    AESEncryptionKey: {
      generate: async (bitCount) => ({
        encoded: async (encoding) =>
          toOutput(getRandomValues(Buffer.alloc(bitCount / 8)), encoding),
      }),
      import: (key, encoding) =>
        subtle.importKey('raw', Buffer.from(key, encoding), 'AES-GCM', false, [
          'encrypt',
          'decrypt',
        ]),
    },
    AESSealedData: {
      fromCombined(input) {
        if (Platform.OS === 'android' && typeof input === 'string') {
          throw new Error('Cannot convert a string to ByteArray');
        }
        return toBytes(input);
      },
    },
    async aesEncryptAsync(plaintext, key) {
      const iv = getRandomValues(Buffer.alloc(12));
      const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, key, toBytes(plaintext));
      const bytes = Buffer.concat([iv, Buffer.from(ciphertext)]);
      return { combined: async (encoding) => toOutput(bytes, encoding) };
    },
    async aesDecryptAsync(bytes, key) {
      const iv = bytes.subarray(0, 12);
      return new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes.subarray(12)));
    },
  };
});

async function createCipher() {
  return phoneCryptography.createCipher(await phoneCryptography.generateKey());
}

test('generateKey returns 256 bits in base64', async () => {
  expect(Buffer.from(await phoneCryptography.generateKey(), 'base64')).toHaveLength(32);
});

test('text outside Latin-1 survives a round trip', async () => {
  const cipher = await createCipher();
  const text = '{"name":"Šarić Nguyễn D’Alessio 🏠"}';

  expect(await cipher.decryptText(await cipher.encryptText(text))).toBe(text);
});

test('every byte value survives a round trip', async () => {
  const cipher = await createCipher();
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  expect(await cipher.decryptBytes(await cipher.encryptBytes(bytes))).toEqual(bytes);
});

test('decryption under another key rejects', async () => {
  const sealedText = await (await createCipher()).encryptText('text');

  await expect((await createCipher()).decryptText(sealedText)).rejects.toBeDefined();
});

test('decryption of a value that is not base64 rejects', async () => {
  await expect((await createCipher()).decryptText('{"plain":1}')).rejects.toBeDefined();
});
