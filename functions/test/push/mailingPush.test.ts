import { describe, expect, test, vi } from 'vitest';
import { stageMailingPush } from '../../src/services/push/mailingPushOutbox';
import { createPushHarness, MAILING_ID, PUSH_TOKEN } from './support/createPushHarness';

const MINUTE_MS = 60_000;

async function createInstalledHarness() {
  const harness = createPushHarness();
  await harness.updateInstallation();
  async function emitPush(fields) {
    const runTrigger = await harness.stagePush(fields);
    await runTrigger();
  }
  return { ...harness, emitPush };
}

test('sends the push in the language of the installation and empties the outbox', async () => {
  const { updateInstallation, emitPush, sendPush, readDocuments } = await createInstalledHarness();
  await updateInstallation({ language: 'de' });

  await emitPush({ type: 'handedOver' });

  expect(sendPush).toHaveBeenCalledExactlyOnceWith(
    PUSH_TOKEN,
    expect.objectContaining({
      title: 'Ihr Brief ist unterwegs',
      data: { type: 'handedOver', mailingId: MAILING_ID },
    }),
  );
  expect(await readDocuments('pendingPushes')).toEqual([]);
});

test('stages nothing if the status transaction fails', async () => {
  const { context, readDocuments } = createPushHarness();

  const result = context.firestore.runTransaction(async (transaction) => {
    stageMailingPush(transaction, context, { type: 'failed', mailingId: MAILING_ID } as never);
    throw new Error('The status change failed');
  });

  await expect(result).rejects.toThrow('The status change failed');
  expect(await readDocuments('pendingPushes')).toEqual([]);
});

test('announces the delivery of priority mail only as a handover, once', async () => {
  const { context, stagePush, emitPush, runSweep, getSentTypes } = await createInstalledHarness();

  await emitPush({ type: 'handedOver', isRegistered: false });
  await stagePush({ type: 'delivered', isRegistered: false });
  context.clock.advanceTime(5 * MINUTE_MS);
  await runSweep();

  expect(getSentTypes()).toEqual(['handedOver']);
});

test('drops the push of an install that has no token', async () => {
  const { stagePush, sendPush, readDocuments } = createPushHarness();

  const runTrigger = await stagePush({ type: 'handedOver' });
  await runTrigger();

  expect(sendPush).not.toHaveBeenCalled();
  expect(await readDocuments('pendingPushes')).toEqual([]);
});

describe('order and duplicates', () => {
  test.each([
    { events: ['handedOver', 'delivered'], expected: ['handedOver', 'delivered'] },
    { events: ['handedOver', 'handedOver'], expected: ['handedOver'] },
    { events: ['delivered', 'handedOver', 'delivered'], expected: ['delivered'] },
    { events: ['handedOver', 'returned', 'handedOver'], expected: ['handedOver', 'returned'] },
    { events: ['failed', 'failed'], expected: ['failed'] },
  ])('$events sends $expected', async ({ events, expected }) => {
    const { emitPush, getSentTypes } = await createInstalledHarness();

    for (const type of events) await emitPush({ type });

    expect(getSentTypes()).toEqual(expected);
  });

  test('orders each mailing on its own', async () => {
    const { emitPush, getSentTypes } = await createInstalledHarness();

    await emitPush({ type: 'delivered' });
    await emitPush({ type: 'handedOver', mailingId: 'mailing-0002' });

    expect(getSentTypes()).toEqual(['delivered', 'handedOver']);
  });

  test('concurrent deliveries of one event send one push', async () => {
    const { stagePush, getSentTypes } = await createInstalledHarness();
    const runTrigger = await stagePush({ type: 'handedOver' });

    await Promise.allSettled([runTrigger(), runTrigger(), runTrigger()]);

    expect(getSentTypes()).toEqual(['handedOver']);
  });

  test('the delivery push waits for a handover push that is in flight', async () => {
    const { context, emitPush, sendPush, getSentTypes } = await createInstalledHarness();
    let finishSend;
    sendPush.mockReturnValueOnce(new Promise((resolve) => (finishSend = resolve)));
    const handover = emitPush({ type: 'handedOver' });
    await vi.waitUntil(() => sendPush.mock.calls.length === 1, 20_000);

    const runTransaction = vi.spyOn(context.firestore, 'runTransaction');
    const delivery = emitPush({ type: 'delivered' });
    const isRefused = ({ type }) => type === 'rejected';
    await vi.waitUntil(() => runTransaction.mock.settledResults.some(isRefused), 20_000);
    expect(getSentTypes()).toEqual(['handedOver']);
    finishSend({ kind: 'sent' });
    await Promise.all([handover, delivery]);

    expect(getSentTypes()).toEqual(['handedOver', 'delivered']);
  });

  test('a retried handover push does not follow the delivery push', async () => {
    const { stagePush, emitPush, sendPush, getSentTypes } = await createInstalledHarness();
    sendPush.mockRejectedValueOnce(new Error('Unavailable'));
    const runHandoverTrigger = await stagePush({ type: 'handedOver' });
    await expect(runHandoverTrigger()).rejects.toThrow('Unavailable');
    sendPush.mockClear();

    await emitPush({ type: 'delivered' });
    await runHandoverTrigger();

    expect(getSentTypes()).toEqual(['delivered']);
  });
});

describe('retries', () => {
  test('the repeated trigger sends a push whose first attempt failed', async () => {
    const { stagePush, sendPush, readDocuments } = await createInstalledHarness();
    sendPush.mockRejectedValueOnce(new Error('Unavailable'));
    const runTrigger = await stagePush({ type: 'handedOver' });

    await expect(runTrigger()).rejects.toThrow('Unavailable');
    await runTrigger();

    expect(sendPush).toHaveBeenCalledTimes(2);
    expect(await readDocuments('pendingPushes')).toEqual([]);
  });

  test('the sweep sends a push whose trigger has not run after a minute', async () => {
    const { context, stagePush, runSweep, getSentTypes } = await createInstalledHarness();
    await stagePush({ type: 'handedOver' });

    await runSweep();
    expect(getSentTypes()).toEqual([]);
    context.clock.advanceTime(MINUTE_MS);
    await runSweep();

    expect(getSentTypes()).toEqual(['handedOver']);
  });

  test('the sweep takes over from an instance that crashed while it held the lock', async () => {
    const { context, emitPush, sendPush, runSweep, readDocuments } = await createInstalledHarness();
    sendPush.mockReturnValueOnce(new Promise(() => {}));
    void emitPush({ type: 'handedOver' });
    await vi.waitUntil(() => sendPush.mock.calls.length === 1, 20_000);

    context.clock.advanceTime(5 * MINUTE_MS);
    await runSweep();

    expect(sendPush).toHaveBeenCalledTimes(2);
    expect(await readDocuments('pendingPushes')).toEqual([]);
  });

  test('the sweep alerts after an hour of failures and gives up after seven days', async () => {
    const { context, stagePush, sendPush, runSweep, readDocuments } =
      await createInstalledHarness();
    sendPush.mockRejectedValue(new Error('Unavailable'));
    await stagePush({ type: 'handedOver' });

    context.clock.advanceTime(55 * MINUTE_MS);
    await runSweep();
    expect(context.logger.getAlerts()).toEqual([]);
    context.clock.advanceTime(5 * MINUTE_MS);
    await runSweep();
    expect(context.logger.getAlerts()).toEqual(['pushOverdue']);
    context.clock.advanceTime(7 * 24 * 60 * MINUTE_MS);
    await runSweep();

    expect(await readDocuments('pendingPushes')).toEqual([]);
  });
});

describe('tokens', () => {
  test.each([
    { expiredAt: null, expectedCount: 0 },
    { expiredAt: new Date('2027-01-12'), expectedCount: 0 },
    { expiredAt: new Date('2027-01-10'), expectedCount: 1 },
  ])(
    'a token uploaded on 2027-01-11 and expired at $expiredAt leaves $expectedCount installations',
    async ({ expiredAt, expectedCount }) => {
      const { emitPush, sendPush, readDocuments } = await createInstalledHarness();
      sendPush.mockResolvedValue({ kind: 'tokenExpired', expiredAt });

      await emitPush({ type: 'handedOver' });

      expect(await readDocuments('installations')).toHaveLength(expectedCount);
      expect(await readDocuments('pendingPushes')).toEqual([]);
    },
  );

  test('a token that was rotated during the send is kept and gets the push', async () => {
    const { emitPush, sendPush, updateInstallation, getSentTokens } =
      await createInstalledHarness();
    sendPush.mockImplementationOnce(async () => {
      await updateInstallation({ pushToken: { service: 'fcm', value: 'rotated' } });
      return { kind: 'tokenExpired', expiredAt: null };
    });

    await emitPush({ type: 'handedOver' });

    expect(getSentTokens()).toEqual([PUSH_TOKEN.value, 'rotated']);
  });

  test('a rejected push keeps the token and does not log it', async () => {
    const { context, emitPush, sendPush, readDocuments } = await createInstalledHarness();
    sendPush.mockResolvedValue({ kind: 'rejected', reason: 'BadDeviceToken' });

    await emitPush({ type: 'handedOver' });

    expect(await readDocuments('installations')).toHaveLength(1);
    expect(context.logger.entries.map(({ fields }) => fields)).toEqual([
      { service: 'fcm', reason: 'BadDeviceToken' },
    ]);
  });
});
