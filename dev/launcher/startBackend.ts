import { once } from 'node:events';
import { chromium } from '@playwright/test';
import express from 'express';
import { endpoints } from '../../src/utils/api/endpoints';
import { getLaunchOptions } from '../chromium/launchOptions';
import { assertPortsFree } from './assertPortsFree';
import { buildFunctions } from './buildFunctions';
import type { Launcher } from './runLauncher';
import { getClockPath, getStackDirectory } from './settings';
import { assertJavaInstalled, startEmulators } from './startEmulators';
import {
  getFunctionsUrl,
  getPort,
  portOffsets,
  type StackAddress,
  type StackService,
} from '../shared/stackAddresses';
import { createControlRouter } from '../server/createControlRouter';
import { createControls, type Controls } from '../server/createControls';
import { createPreviewRouter } from '../server/createPreviewRouter';
import { createDevClock } from '../server/devClock';
import { createPanelRouter } from '../server/panel/createPanelRouter';
import { startFakes } from '../server/startFakes';

const backendServices = (Object.keys(portOffsets) as StackService[]).filter(
  (service) => !service.endsWith('Metro'),
);

/** Throws a `PrerequisiteError` unless Java, Chromium and the backend's ports are available. */
export async function assertBackendCanStart(address: StackAddress): Promise<void> {
  assertJavaInstalled();
  getLaunchOptions();
  await assertPortsFree(address, backendServices);
}

/** The emulator starts a process on each function's first request, which takes seconds. */
async function warmUpFunctions(address: StackAddress): Promise<void> {
  const sendPreflight = (name: string) =>
    fetch(`${getFunctionsUrl(address)}/${name}`, { method: 'OPTIONS' });
  await Promise.all(Object.keys(endpoints).map(sendPreflight));
}

/** Starts everything except Metro. The dev server listens last, so it signals readiness. */
export async function startBackend(launcher: Launcher, address: StackAddress): Promise<Controls> {
  await buildFunctions(launcher, address);
  const clock = createDevClock(getClockPath(address));
  const controls = createControls(address, clock, await startFakes(address, clock.getNow));

  const signalOptions = { handleSIGINT: false, handleSIGTERM: false, handleSIGHUP: false };
  const browser = await chromium.launch({ ...getLaunchOptions(), ...signalOptions });
  launcher.addCleanup(() => browser.close());
  await startEmulators(launcher, address, ['firestore', 'functions']);
  // The emulator also reports ready when the functions failed to load.
  await controls.stack.runJob('refreshOfficialData').catch((cause: unknown) => {
    throw new Error(`No function runs. See the logs in ${getStackDirectory(address)}`, { cause });
  });
  await warmUpFunctions(address);

  const server = express()
    .use(createPreviewRouter(clock, browser, getPort(address, 'browserMetro')))
    .use(createPanelRouter(address, clock, controls))
    .use(createControlRouter(controls))
    .listen(getPort(address, 'devServer'), address.host);
  await once(server, 'listening');
  return controls;
}
