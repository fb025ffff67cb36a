import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import type { Launcher } from './runLauncher';

interface ProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  /** Text that the process prints once it accepts requests. */
  readyText: string;
}

/** Starts a server process and resolves when it is ready. If it ends early, the launcher exits. */
export function startProcess(launcher: Launcher, options: ProcessOptions): Promise<void> {
  const { command, args, cwd, env, logPath, readyText } = options;
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logStream = createWriteStream(logPath);
  // A detached process gets no Ctrl+C from the terminal. A second SIGINT would make the Firebase
  // CLI exit at once and leave its Java process running.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');

  function reportEarlyExit(exitCode: number | null) {
    console.error(`${path.basename(command)} exited with code ${exitCode}. See ${logPath}`);
    void launcher.exit(1);
  }
  child.on('exit', reportEarlyExit);
  launcher.addCleanup(async () => {
    child.off('exit', reportEarlyExit).kill('SIGINT');
    await exited;
  });

  return new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        logStream.write(stripVTControlCharacters(chunk.toString()));
        if (chunk.includes(readyText)) resolve();
      });
    }
  });
}
