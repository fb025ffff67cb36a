import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { createRecordingLogger } from './createRecordingLogger';
import { createTestClock } from './createTestClock';

/** Connects to an empty database on the emulator that `FIRESTORE_EMULATOR_HOST` names. */
export function createEmulatorContext(now?: string) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run "npm run test:functions".');
  }
  return {
    firestore: new Firestore({ projectId: `demo-${randomUUID().slice(0, 18)}` }),
    clock: createTestClock(now),
    logger: createRecordingLogger(),
    bundledOfficialData: officialDataFixture,
  };
}
