import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import which from 'which';
import {
  getPort,
  getProjectId,
  type StackAddress,
  type StackService,
} from '../shared/stackAddresses';
import { PrerequisiteError } from './PrerequisiteError';
import type { Launcher } from './runLauncher';
import { getStackDirectory, rootDirectory } from './settings';
import { startProcess } from './startProcess';

export function assertJavaInstalled(): void {
  if (which.sync('java', { nothrow: true })) return;
  throw new PrerequisiteError('Java was not found. The Firestore emulator needs Java 11 or later.');
}

/** Prefers an installed CLI, which may come with the Firestore jar that the package downloads. */
function findFirebaseCommand(): string {
  const installedCommand = which
    .sync('firebase', { all: true, nothrow: true })
    ?.find((command) => !command.includes('node_modules/.bin'));
  return installedCommand ?? path.join(rootDirectory, 'node_modules/.bin/firebase');
}

async function writeConfiguration(address: StackAddress, directory: string) {
  const getEndpoint = (service: StackService) => ({
    host: address.host,
    port: getPort(address, service),
  });
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      functions: getEndpoint('functions'),
      firestore: {
        ...getEndpoint('firestore'),
        websocketPort: getPort(address, 'firestoreWebSocket'),
      },
      hub: getEndpoint('emulatorHub'),
      logging: getEndpoint('emulatorLogging'),
      tasks: getEndpoint('tasks'),
      eventarc: getEndpoint('eventarc'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(configuration, null, 2));
  await copyFile(
    path.join(rootDirectory, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
  // A recent timestamp stops the CLI from fetching its message of the day.
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

export async function startEmulators(
  launcher: Launcher,
  address: StackAddress,
  emulatorNames: ('firestore' | 'functions')[],
): Promise<void> {
  const directory = getStackDirectory(address);
  await writeConfiguration(address, directory);
  await startProcess(launcher, {
    command: findFirebaseCommand(),
    args: ['emulators:start', '--project', getProjectId(address), '--only', emulatorNames.join()],
    cwd: directory,
    env: {
      XDG_CONFIG_HOME: directory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // In seconds. The default of 10 is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    logPath: path.join(directory, 'emulators.log'),
    readyText: 'All emulators ready',
  });
}
