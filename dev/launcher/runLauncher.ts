import { PrerequisiteError } from './PrerequisiteError';

/** Owns whatever a command starts, until the command exits. */
export interface Launcher {
  /** Cleanups run in reverse order of registration. */
  addCleanup(cleanup: () => unknown): void;
  exit(exitCode: number): Promise<void>;
}

/** Runs `start` and stops everything that it registered on a signal, an error or `exit`. */
export function runLauncher(start: (launcher: Launcher) => Promise<void>): void {
  const cleanups: (() => unknown)[] = [];
  let isExiting = false;

  async function exit(exitCode: number) {
    if (isExiting) return;
    isExiting = true;
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  function reportFailure(error: unknown) {
    if (!isExiting) console.error(error instanceof PrerequisiteError ? error.message : error);
    return exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(130));
  process.on('uncaughtException', reportFailure);
  start({ addCleanup: (cleanup) => cleanups.push(cleanup), exit }).catch(reportFailure);
}
