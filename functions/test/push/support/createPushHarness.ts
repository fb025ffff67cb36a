import { vi } from 'vitest';
import { createPushFunctions } from '../../../src/handlers/createPushFunctions';
import { getOwnerId } from '../../../src/handlers/defineCallable';
import type { PushSender } from '../../../src/providers/push/PushSender';
import { stageMailingPush, type MailingPush } from '../../../src/services/push/mailingPushOutbox';
import type { RateAlertTask } from '../../../src/services/push/rateAlertPages';
import { callFunction, INSTALL_TOKEN } from '../../support/callFunction';
import { createTestContext } from '../../support/createTestContext';

export const PUSH_TOKEN = { service: 'fcm', value: 'push-token-1' };
export const MAILING_ID = 'mailing-0001';

/** The push functions on an empty database, with a mock sender and an in-memory task queue. */
export function createPushHarness() {
  const context = createTestContext();
  const sendPush = vi.fn<PushSender['sendPush']>(async () => ({ kind: 'sent' }));
  const tasks: RateAlertTask[] = [];
  const enqueueTask = vi.fn(async (task: RateAlertTask) => {
    if (!tasks.some(({ pageId }) => pageId === task.pageId)) tasks.push(task);
  });
  const functions = createPushFunctions({
    context,
    pushSender: { sendPush },
    rateAlertQueue: { enqueueTask },
    secrets: [],
  });

  return {
    context,
    functions,
    sendPush,
    enqueueTask,
    tasks,
    getSentTypes: () => sendPush.mock.calls.map(([, message]) => message.data.type),
    getSentTokens: () => sendPush.mock.calls.map(([token]) => token.value),
    async readDocuments(collection: string) {
      const { docs } = await context.firestore.collection(collection).get();
      return docs.map((snapshot) => snapshot.data());
    },
    updateInstallation(fields = {}, installToken = INSTALL_TOKEN) {
      const request = { language: 'en', isRateAlertEnabled: false, pushToken: PUSH_TOKEN };
      return callFunction(functions.updateInstallation, { ...request, ...fields }, installToken);
    },
    /** Returns a function that delivers the outbox entry's Firestore event to its trigger. */
    async stagePush(fields: Partial<MailingPush> & Pick<MailingPush, 'type'>) {
      const push: MailingPush = {
        ownerId: getOwnerId(INSTALL_TOKEN),
        mailingId: MAILING_ID,
        letterKind: 'request',
        isRegistered: true,
        amountCents: 3470,
        deliveredDate: null,
        ...fields,
      };
      await context.firestore.runTransaction(async (transaction) =>
        stageMailingPush(transaction, context, push),
      );
      const data = await context.firestore
        .doc(`pendingPushes/${push.mailingId}-${push.type}`)
        .get();
      return () => functions.sendMailingPush.run({ data } as never);
    },
    runSweep: () => functions.retryMailingPushes.run({} as never),
  };
}
