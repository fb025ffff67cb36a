/** AES-GCM under one key. `decrypt` rejects if the ciphertext or its tag was altered. */
export interface Cipher {
  /** For files. The result holds the nonce, the ciphertext and the tag. */
  encryptBytes(plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(sealedBytes: Uint8Array): Promise<Uint8Array>;
  /** For records. The result is the base64 form of the same layout. */
  encryptText(plaintext: string): Promise<string>;
  decryptText(sealedBase64: string): Promise<string>;
}

export interface Cryptography {
  /** Returns a random 256-bit key in base64. */
  generateKey(): Promise<string>;
  createCipher(keyBase64: string): Promise<Cipher>;
  /** Returns a random version 4 UUID. */
  createUuid(): string;
  /** Returns the SHA-256 of `text` in hex. */
  calculateDigest(text: string): Promise<string>;
}
