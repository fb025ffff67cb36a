import { assertPortsFree } from '../launcher/assertPortsFree';
import { runLauncher } from '../launcher/runLauncher';
import { readStackAddress } from '../launcher/settings';
import { startMetro } from '../launcher/startMetro';

// Serves the browser entry in production mode, for end-to-end tests and screenshots.
runLauncher(async (launcher) => {
  const address = readStackAddress('browserTests');
  await assertPortsFree(address, ['browserMetro']);
  await startMetro(launcher, address, 'browser', ['--no-dev']);
});
