import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import type { Cipher, Cryptography } from '../Cryptography';

/** `AESSealedData.fromCombined` is typed to accept base64, but on Android it accepts only bytes. */
function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

async function createCipher(keyBase64: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBase64, 'base64');

  async function decryptBytes(sealedBytes: Uint8Array) {
    return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key);
  }

  return {
    async encryptBytes(plaintext) {
      const sealedData = await aesEncryptAsync(plaintext, key);
      return sealedData.combined();
    },
    decryptBytes,
    async encryptText(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decryptText(sealedBase64) {
      return new TextDecoder().decode(await decryptBytes(decodeBase64(sealedBase64)));
    },
  };
}

export const phoneCryptography: Cryptography = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  createCipher,
  createUuid: () => randomUUID(),
  calculateDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
