import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { assertPortsFree } from '../launcher/assertPortsFree';
import { runLauncher } from '../launcher/runLauncher';
import { getStackDirectory, readStackAddress, rootDirectory } from '../launcher/settings';
import { assertBackendCanStart, startBackend } from '../launcher/startBackend';
import { startMetro } from '../launcher/startMetro';
import type { Controls } from '../server/createControls';
import { jobNames } from '../shared/jobNames';
import { getServiceUrl, type StackAddress } from '../shared/stackAddresses';

const JOB_INTERVAL_MS = 60_000;

function printAddresses(address: StackAddress) {
  console.log(`
Senkli is running. Stop it with Ctrl+C.

  App preview     ${getServiceUrl(address, 'browserMetro')}   (the first load builds the bundle)
  Control panel   ${getServiceUrl(address, 'devServer')}
  Logs            ${path.relative(rootDirectory, getStackDirectory(address))}/

On a phone, install a development build once and open ${getServiceUrl(address, 'phoneMetro')} in it:

  cd dev/phone && npx expo run:ios --no-bundler      (or run:android)

Anything but the iOS simulator needs SENKLI_HOST=<this computer's LAN address> npm run dev.`);
}

async function runJobsForever({ stack }: Controls) {
  for (;;) {
    for (const name of jobNames) {
      await stack.runJob(name).catch((error: Error) => console.error(`${name}: ${error.message}`));
    }
    await setTimeout(JOB_INTERVAL_MS);
  }
}

runLauncher(async (launcher) => {
  const address = readStackAddress('dev');
  await assertBackendCanStart(address);
  await assertPortsFree(address, ['browserMetro', 'phoneMetro']);
  console.log('Starting the emulators, the fakes and Metro…');
  const [controls] = await Promise.all([
    startBackend(launcher, address),
    startMetro(launcher, address, 'browser'),
    startMetro(launcher, address, 'phone', ['--dev-client']),
  ]);
  printAddresses(address);
  await runJobsForever(controls);
});
