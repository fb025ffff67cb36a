import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../src/services/storage/Cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function encrypt(key: Buffer, plaintext: Uint8Array) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decrypt(key: Buffer, sealedBytes: Uint8Array) {
  const decipher = createDecipheriv('aes-256-gcm', key, sealedBytes.subarray(0, NONCE_BYTE_COUNT));
  decipher.setAuthTag(sealedBytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = sealedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** Real AES-GCM in the layout of expo-crypto, whose native module does not run under Jest. */
export const nodeCryptography: Cryptography = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async createCipher(keyBase64) {
    const key = Buffer.from(keyBase64, 'base64');
    return {
      encryptBytes: async (plaintext) => new Uint8Array(encrypt(key, plaintext)),
      decryptBytes: async (sealedBytes) => new Uint8Array(decrypt(key, sealedBytes)),
      encryptText: async (plaintext) => encrypt(key, Buffer.from(plaintext)).toString('base64'),
      decryptText: async (sealed) => decrypt(key, Buffer.from(sealed, 'base64')).toString(),
    };
  },
  createUuid: () => randomUUID(),
  calculateDigest: async (text) => createHash('sha256').update(text).digest('hex'),
};
