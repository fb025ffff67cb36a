import path from 'node:path';
import type { StackAddress } from '../shared/stackAddresses';
import { PrerequisiteError } from './PrerequisiteError';

export const rootDirectory = path.resolve(__dirname, '../..');

/** Each command has its own range, so tests never reset the data of a running `npm run dev`. */
const defaultBasePorts = { dev: 8100, browserTests: 8200, serverTests: 8300 };

export function readStackAddress(purpose: keyof typeof defaultBasePorts): StackAddress {
  const basePort = Number(process.env.SENKLI_BASE_PORT ?? defaultBasePorts[purpose]);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new PrerequisiteError(
      `SENKLI_BASE_PORT=${process.env.SENKLI_BASE_PORT} is not an integer from 1024 to 65000.`,
    );
  }
  return { host: process.env.SENKLI_HOST ?? '127.0.0.1', basePort };
}

/** Holds a stack's generated configuration, function bundle, clock and logs. */
export function getStackDirectory({ basePort }: StackAddress): string {
  return path.join(rootDirectory, '.dev', String(basePort));
}

export function getClockPath(address: StackAddress): string {
  return path.join(getStackDirectory(address), 'clock-offset');
}
