import type { Cipher, Cryptography } from './Cryptography';
import type { SecretStore } from './SecretStore';

const ENCRYPTION_KEY_NAME = 'senkli.encryptionKey';
const INSTALL_TOKEN_NAME = 'senkli.installToken';

/** The install's two secrets. Each is created on first use. */
export interface Vault {
  getCipher(): Promise<Cipher>;
  deleteEncryptionKey(): Promise<void>;
  getInstallToken(): Promise<string>;
  /** Returns null instead of creating a token. */
  findInstallToken(): Promise<string | null>;
  deleteInstallToken(): Promise<void>;
}

/** Concurrent callers share one load, so two secrets are never generated. A failure is retried. */
function createCachedLoader<Value>(loadValue: () => Promise<Value>) {
  let pendingValue: Promise<Value> | null = null;
  function clearValue() {
    pendingValue = null;
  }
  function getValue() {
    pendingValue ??= loadValue().catch((error: unknown) => {
      clearValue();
      throw error;
    });
    return pendingValue;
  }
  return { getValue, clearValue };
}

export function createVault(secretStore: SecretStore, cryptography: Cryptography): Vault {
  async function loadSecret(name: string, generateSecret: () => Promise<string> | string) {
    const storedSecret = await secretStore.getSecret(name);
    if (storedSecret) return storedSecret;
    const secret = await generateSecret();
    await secretStore.setSecret(name, secret);
    return secret;
  }

  const cipher = createCachedLoader(async () =>
    cryptography.createCipher(
      await loadSecret(ENCRYPTION_KEY_NAME, () => cryptography.generateKey()),
    ),
  );
  const installToken = createCachedLoader(() =>
    loadSecret(INSTALL_TOKEN_NAME, () => cryptography.createUuid() + cryptography.createUuid()),
  );

  return {
    getCipher: cipher.getValue,
    async deleteEncryptionKey() {
      await secretStore.deleteSecret(ENCRYPTION_KEY_NAME);
      cipher.clearValue();
    },
    getInstallToken: installToken.getValue,
    findInstallToken: () => secretStore.getSecret(INSTALL_TOKEN_NAME),
    async deleteInstallToken() {
      await secretStore.deleteSecret(INSTALL_TOKEN_NAME);
      installToken.clearValue();
    },
  };
}
