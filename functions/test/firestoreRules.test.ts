import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const OWNER_ID = 'owner';
const collectionIds = [
  'orders',
  'liveOrders',
  'orderQuotas',
  'orderTasks',
  'installations',
  'pendingPushes',
  'pushStates',
  'rateAlertPages',
  'rateAlertScans',
  'officialData',
  'rateDrops',
  'aCollectionAddedLater',
];

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    for (const id of collectionIds)
      await setDoc(doc(database, id, OWNER_ID), { ownerId: OWNER_ID });
  });
  clients = {
    anonymous: environment.unauthenticatedContext().firestore(),
    // The app has no sign-in, so even a user whose id equals `ownerId` gets nothing.
    signedIn: environment.authenticatedContext(OWNER_ID, { admin: true }).firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(['anonymous', 'signedIn'])('the %s client', (clientName) => {
  test.each(collectionIds)('can neither read nor write %s', async (collectionId) => {
    const documents = collection(clients[clientName], collectionId);
    const storedDocument = doc(documents, OWNER_ID);
    const operations = [
      () => getDoc(storedDocument),
      () => getDocs(query(documents, where('ownerId', '==', OWNER_ID))),
      () => setDoc(doc(documents, 'new'), { ownerId: OWNER_ID }),
      () => updateDoc(storedDocument, { paymentStatus: 'paid' }),
      () => deleteDoc(storedDocument),
    ];

    for (const runOperation of operations) {
      expect(await assertFails(runOperation())).toMatchObject({ code: 'permission-denied' });
    }
  });
});
