import type { EndpointName, EndpointRequest, EndpointResponse } from '../utils/api/endpoints';
import type { PlatformServices } from './PlatformServices';
import { createCaseFiles, type CaseFiles } from './storage/createCaseFiles';
import { createCaseRepository } from './storage/createCaseRepository';
import { createCaseStore, type CaseStore } from './storage/createCaseStore';
import { createSettingsStore, type SettingsStore } from './storage/createSettingsStore';
import { createVault, type Vault } from './storage/createVault';

/** The platform's services, and those built on them, which are the same on every platform. */
export interface AppServices extends PlatformServices {
  vault: Vault;
  caseFiles: CaseFiles;
  caseStore: CaseStore;
  settingsStore: SettingsStore;
  /** Calls a Cloud Function with this install's token. */
  callServer<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
  ): Promise<EndpointResponse<Name>>;
}

export function createAppServices(platformServices: PlatformServices): AppServices {
  const { secretStore, cryptography, keyValueStore, fileStore, serverApi } = platformServices;
  const vault = createVault(secretStore, cryptography);
  const caseFiles = createCaseFiles(fileStore, vault);
  return {
    ...platformServices,
    vault,
    caseFiles,
    caseStore: createCaseStore(createCaseRepository(keyValueStore, vault), caseFiles),
    settingsStore: createSettingsStore(keyValueStore),
    callServer: async (name, request) =>
      serverApi.callFunction(name, request, await vault.getInstallToken()),
  };
}
