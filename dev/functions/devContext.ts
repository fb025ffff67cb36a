import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { cloudLogger } from '../../functions/src/providers/cloudLogger';
import type { ServerContext } from '../../functions/src/ServerContext';
import { readClockOffsetMs } from '../server/devClock';
import { officialDataFixture } from '../shared/officialDataFixture';
import { getProjectId, type StackAddress } from '../shared/stackAddresses';

/** Inserted by `buildFunctions`. */
declare const STACK_SETTINGS: { address: StackAddress; clockPath: string };

export const { address } = STACK_SETTINGS;
const projectId = getProjectId(address);

// Without `serviceAccountId`, enqueuing a task asks the cloud metadata server for one.
const app = initializeApp({ projectId, serviceAccountId: `dev@${projectId}.invalid` });

export const devContext: ServerContext = {
  firestore: getFirestore(app),
  clock: { getNow: () => new Date(Date.now() + readClockOffsetMs(STACK_SETTINGS.clockPath)) },
  logger: cloudLogger,
  bundledOfficialData: officialDataFixture,
};
