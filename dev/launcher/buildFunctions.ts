import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { dependencies } from '../functions/package.json';
import type { StackAddress } from '../shared/stackAddresses';
import type { Launcher } from './runLauncher';
import { getClockPath, getStackDirectory, rootDirectory } from './settings';

/** Bundles `dev/functions` for the emulator, which reloads it after each source change. */
export async function buildFunctions(launcher: Launcher, address: StackAddress): Promise<void> {
  const sourceDirectory = path.join(rootDirectory, 'dev/functions');
  const outputDirectory = path.join(getStackDirectory(address), 'functions');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  // npm cannot hoist firebase-functions, whose optional peers need Express 4.
  await symlink(
    path.join(sourceDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  const manifest = { private: true, main: 'index.js', engines: { node: '20' }, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));

  const build = await context({
    entryPoints: [path.join(sourceDirectory, 'index.ts')],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    define: { STACK_SETTINGS: JSON.stringify({ address, clockPath: getClockPath(address) }) },
  });
  launcher.addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
}
