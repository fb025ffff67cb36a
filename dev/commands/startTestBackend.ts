import { runLauncher } from '../launcher/runLauncher';
import { readStackAddress } from '../launcher/settings';
import { assertBackendCanStart, startBackend } from '../launcher/startBackend';

// The backend for end-to-end tests. No job runs unless a test asks for it.
runLauncher(async (launcher) => {
  const address = readStackAddress('browserTests');
  await assertBackendCanStart(address);
  await startBackend(launcher, address);
});
