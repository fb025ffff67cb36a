import type { SecretStore } from '../../../src/services/storage/SecretStore';

// Cache Storage is separate from `localStorage`, so secrets never appear among AsyncStorage's keys.
const openSecrets = () => caches.open('secrets');

/** A browser has no keychain, so these secrets are not protected. */
export const browserSecretStore: SecretStore = {
  async getSecret(name) {
    const response = await (await openSecrets()).match(`/${name}`);
    return response ? response.text() : null;
  },
  async setSecret(name, value) {
    await (await openSecrets()).put(`/${name}`, new Response(value));
  },
  async deleteSecret(name) {
    await (await openSecrets()).delete(`/${name}`);
  },
};
