import path from 'node:path';
import { getPort, type StackAddress } from '../shared/stackAddresses';
import type { Launcher } from './runLauncher';
import { getStackDirectory, rootDirectory } from './settings';
import { startProcess } from './startProcess';

export const expoCommand = path.join(rootDirectory, 'node_modules/.bin/expo');

/** `EXPO_UNSTABLE_HEADLESS` stops the DevTools download and Bonjour, which offline mode keeps. */
export const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startMetro(
  launcher: Launcher,
  address: StackAddress,
  entry: 'browser' | 'phone',
  extraArgs: string[] = [],
): Promise<void> {
  const port = String(getPort(address, `${entry}Metro`));
  const hostArg = address.host === '127.0.0.1' ? '--localhost' : '--lan';
  return startProcess(launcher, {
    command: expoCommand,
    args: ['start', '--port', port, hostArg, ...extraArgs],
    cwd: path.join(rootDirectory, 'dev', entry),
    env: {
      ...expoEnvironment,
      REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
      // With `--localhost`, Metro listens on the first address to which that name resolves.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logPath: path.join(getStackDirectory(address), `metro-${entry}.log`),
    readyText: 'Waiting on',
  });
}
