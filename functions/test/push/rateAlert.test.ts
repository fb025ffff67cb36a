import { expect, test, vi } from 'vitest';
import { RATE_ALERT_PAGE_SIZE } from '../../src/services/push/enqueueRateAlertPages';
import { OTHER_INSTALL_TOKEN } from '../support/callFunction';
import { createPushHarness, PUSH_TOKEN } from './support/createPushHarness';

const rateDrop = { validFrom: '2027-03-02', rateBasisPoints: 100, previousRateBasisPoints: 125 };

function createAlertHarness() {
  const harness = createPushHarness();
  const { context, functions, tasks } = harness;
  const runTask = (data, retryCount = 0) =>
    functions.sendRateAlert.run({ data, retryCount } as never);
  return {
    ...harness,
    runTask,
    /** Each subscriber's push token equals its id. */
    async addSubscribers(count, idPrefix = 'owner-') {
      const ownerIds = Array.from({ length: count }, (_, index) => `${idPrefix}${1000 + index}`);
      const batch = context.firestore.batch();
      for (const ownerId of ownerIds) {
        batch.set(context.firestore.doc(`installations/${ownerId}`), {
          language: 'de',
          isRateAlertEnabled: true,
          pushToken: { service: 'fcm', value: ownerId },
          updatedAt: context.clock.getNow(),
        });
      }
      await batch.commit();
      return ownerIds;
    },
    startAlert: () =>
      functions.startRateAlert.run({ id: 'event-1', data: { data: () => rateDrop } } as never),
    async runAllTasks() {
      for (const task of tasks) await runTask(task);
    },
  };
}

test('alerts a subscriber in its language, and no other install', async () => {
  const { updateInstallation, startAlert, runAllTasks, sendPush } = createAlertHarness();
  await updateInstallation({ isRateAlertEnabled: true, language: 'fr' });
  await updateInstallation({ pushToken: { service: 'fcm', value: 'other' } }, OTHER_INSTALL_TOKEN);

  await startAlert();
  await runAllTasks();

  expect(sendPush).toHaveBeenCalledExactlyOnceWith(
    PUSH_TOKEN,
    expect.objectContaining({
      title: 'Le taux de référence baisse à 1.00\u00a0%',
      data: { type: 'rateDrop' },
    }),
  );
});

test.each([
  { subscriberCount: 0, expectedTaskCount: 0 },
  { subscriberCount: RATE_ALERT_PAGE_SIZE, expectedTaskCount: 1 },
  { subscriberCount: 2 * RATE_ALERT_PAGE_SIZE + 1, expectedTaskCount: 3 },
])('alerts each of $subscriberCount subscribers once', async (row) => {
  const { addSubscribers, startAlert, runAllTasks, getSentTokens, tasks } = createAlertHarness();
  const ownerIds = await addSubscribers(row.subscriberCount);

  await startAlert();
  await runAllTasks();

  expect(getSentTokens()).toEqual(ownerIds);
  expect(tasks).toHaveLength(row.expectedTaskCount);
});

test('a repeated event and repeated tasks send nothing twice', async () => {
  const { addSubscribers, startAlert, runAllTasks, getSentTokens } = createAlertHarness();
  const ownerIds = await addSubscribers(RATE_ALERT_PAGE_SIZE + 1);

  await startAlert();
  await runAllTasks();
  await startAlert();
  await runAllTasks();

  expect(getSentTokens()).toEqual(ownerIds);
});

test('a failed push is retried alone and does not delay the next page', async () => {
  const { addSubscribers, startAlert, runTask, tasks, sendPush, getSentTokens } =
    createAlertHarness();
  const ownerIds = await addSubscribers(RATE_ALERT_PAGE_SIZE + 1);
  sendPush.mockRejectedValueOnce(new Error('Unavailable'));
  await startAlert();

  await expect(runTask(tasks[0])).rejects.toThrow('1 of 500');
  await runTask(tasks[1]);
  await runTask(tasks[0]);

  expect(getSentTokens()).toEqual([...ownerIds, ownerIds[0]]);
});

test('after a crash, a page resumes at its last checkpoint', async () => {
  const { addSubscribers, startAlert, runTask, tasks, sendPush, getSentTokens } =
    createAlertHarness();
  const ownerIds = await addSubscribers(250);
  sendPush.mockImplementation(async ({ value }) =>
    value < ownerIds[200] ? { kind: 'sent' } : new Promise(() => {}),
  );
  await startAlert();
  void runTask(tasks[0]);
  await vi.waitUntil(() => sendPush.mock.calls.length === 250, 20_000);
  sendPush.mockReset();

  await runTask(tasks[0]);

  expect(getSentTokens()).toEqual(ownerIds.slice(200));
});

test('an interrupted scan misses nobody, although subscriptions change before it resumes', async () => {
  const { context, addSubscribers, startAlert, runAllTasks, enqueueTask, getSentTokens } =
    createAlertHarness();
  const [unsubscribedId, ...ownerIds] = await addSubscribers(RATE_ALERT_PAGE_SIZE + 5);
  enqueueTask.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(startAlert()).rejects.toThrow('Unavailable');

  await addSubscribers(3, 'new-');
  await context.firestore.doc(`installations/${unsubscribedId}`).delete();
  await startAlert();
  await runAllTasks();

  expect(getSentTokens()).toEqual(ownerIds);
});

test('concurrent deliveries of the event send nothing twice', async () => {
  const { addSubscribers, startAlert, runAllTasks, getSentTokens } = createAlertHarness();
  const ownerIds = await addSubscribers(RATE_ALERT_PAGE_SIZE + 1);

  await Promise.allSettled([startAlert(), startAlert()]);
  await runAllTasks();

  expect(getSentTokens().sort()).toEqual(ownerIds);
});

test('deletes the installations whose tokens have expired', async () => {
  const { addSubscribers, startAlert, runAllTasks, sendPush, readDocuments } = createAlertHarness();
  const [, remainingId] = await addSubscribers(2);
  sendPush.mockResolvedValueOnce({ kind: 'tokenExpired', expiredAt: null });

  await startAlert();
  await runAllTasks();

  expect(await readDocuments('installations')).toMatchObject([
    { pushToken: { value: remainingId } },
  ]);
});

test('alerts the operator on the sixth retry of a page', async () => {
  const { context, addSubscribers, startAlert, runTask, tasks } = createAlertHarness();
  await addSubscribers(1);
  await startAlert();

  await runTask(tasks[0], 5);
  expect(context.logger.getAlerts()).toEqual([]);
  await runTask(tasks[0], 6);

  expect(context.logger.getAlerts()).toEqual(['rateAlertOverdue']);
});
