import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { assertPortsFree } from '../launcher/assertPortsFree';
import { runLauncher } from '../launcher/runLauncher';
import { readStackAddress, rootDirectory } from '../launcher/settings';
import { expoCommand, expoEnvironment } from '../launcher/startMetro';
import { getPort } from '../shared/stackAddresses';

// Exports the browser entry for production and serves it in Metro's place, for the benchmarks.
runLauncher(async () => {
  const address = readStackAddress('browserTests');
  await assertPortsFree(address, ['browserMetro']);
  const projectDirectory = path.join(rootDirectory, 'dev/browser');
  await promisify(execFile)(expoCommand, ['export', '--platform', 'web', '--source-maps'], {
    cwd: projectDirectory,
    env: { ...process.env, ...expoEnvironment },
  });
  express()
    .use(express.static(path.join(projectDirectory, 'dist')))
    .listen(getPort(address, 'browserMetro'), address.host);
});
