import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { assertPortsFree } from '../launcher/assertPortsFree';
import { runLauncher, type Launcher } from '../launcher/runLauncher';
import { readStackAddress } from '../launcher/settings';
import { assertJavaInstalled, startEmulators } from '../launcher/startEmulators';
import { getPort } from '../shared/stackAddresses';

/** Returns the value for `FIRESTORE_EMULATOR_HOST`. */
async function startFirestore(launcher: Launcher): Promise<string> {
  const address = readStackAddress('serverTests');
  assertJavaInstalled();
  await assertPortsFree(address, ['firestore', 'firestoreWebSocket', 'emulatorHub']);
  await startEmulators(launcher, address, ['firestore']);
  return `${address.host}:${getPort(address, 'firestore')}`;
}

// Runs the command in the arguments against the emulator in `FIRESTORE_EMULATOR_HOST`, or a new one.
runLauncher(async (launcher) => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new TypeError('Usage: runWithFirestore.ts <command> [arguments]');
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST ?? (await startFirestore(launcher));
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: {
      ...process.env,
      FIRESTORE_EMULATOR_HOST: emulatorHost,
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  launcher.addCleanup(() => child.kill());
  await once(child, 'exit');
  await launcher.exit(child.exitCode ?? 1);
});
