import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AppServices } from '../createAppServices';
import type { SecretStore } from '../storage/SecretStore';

/** Holds space-separated tokens whose installation the server has yet to delete. */
const SECRET_NAME = 'senkli.retiredInstallTokens';

const enqueueTask = createSerialQueue();

async function readTokens(secretStore: SecretStore): Promise<string[]> {
  return (await secretStore.getSecret(SECRET_NAME))?.split(' ') ?? [];
}

function updateTokens(secretStore: SecretStore, updater: (tokens: string[]) => string[]) {
  return enqueueTask(async () => {
    const tokens = updater(await readTokens(secretStore));
    if (tokens.length === 0) await secretStore.deleteSecret(SECRET_NAME);
    else await secretStore.setSecret(SECRET_NAME, tokens.join(' '));
  });
}

/**
 * Sets the install token aside for `deleteRetiredInstallations`. Later calls use a new token, so a
 * delayed deletion cannot remove a rate alert that the user turns on in the meantime.
 */
export async function retireInstallToken({ vault, secretStore }: AppServices): Promise<void> {
  const installToken = await vault.findInstallToken();
  if (!installToken) return;
  await updateTokens(secretStore, (tokens) => [...tokens, installToken]);
  await vault.deleteInstallToken();
}

/** Rejects if the server is unreachable. The remaining tokens stay for the next attempt. */
export async function deleteRetiredInstallations({
  secretStore,
  serverApi,
}: AppServices): Promise<void> {
  for (const retiredToken of await readTokens(secretStore)) {
    await serverApi.callFunction('deleteInstallation', {}, retiredToken);
    await updateTokens(secretStore, (tokens) => tokens.filter((token) => token !== retiredToken));
  }
}
