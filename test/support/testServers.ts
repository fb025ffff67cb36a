import type { PlaywrightTestConfig } from '@playwright/test';
import { readStackAddress, rootDirectory } from '../../dev/launcher/settings';
import { getServiceUrl } from '../../dev/shared/stackAddresses';

export const testStackAddress = readStackAddress('browserTests');
export const metroUrl = getServiceUrl(testStackAddress, 'browserMetro');
export const devServerUrl = getServiceUrl(testStackAddress, 'devServer');

/** Playwright starts `commandName` unless something already answers at `url`. */
function defineServer(commandName: string, url: string) {
  return {
    command: `node --import tsx dev/commands/${commandName}.ts`,
    cwd: rootDirectory,
    env: { TSX_TSCONFIG_PATH: 'dev/tsconfig.json' },
    url,
    reuseExistingServer: true,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  } satisfies PlaywrightTestConfig['webServer'];
}

export const metroServer = defineServer('startTestMetro', `${metroUrl}/status`);
export const backendServer = defineServer('startTestBackend', `${devServerUrl}/clock`);
export const webExportServer = defineServer('serveWebExport', metroUrl);
