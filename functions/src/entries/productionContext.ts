import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { bundledOfficialData } from '../../../src/data/bundledOfficialData';
import { cloudLogger } from '../providers/cloudLogger';
import type { ServerContext } from '../ServerContext';

export const productionContext: ServerContext = {
  firestore: getFirestore(initializeApp()),
  clock: { getNow: () => new Date() },
  logger: cloudLogger,
  bundledOfficialData,
};
