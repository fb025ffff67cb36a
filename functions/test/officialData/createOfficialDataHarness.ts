import type { ScheduledEvent } from 'firebase-functions/scheduler';
import { onTestFinished } from 'vitest';
import { startFakeOfficialDataServer } from '../../../dev/fakes/officialData/startFakeOfficialDataServer';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { createOfficialDataFunctions } from '../../src/handlers/officialData/createOfficialDataFunctions';
import { createOfficialDataSource } from '../../src/providers/officialData/createOfficialDataSource';
import { callFunction } from '../support/callFunction';
import { createTestContext } from '../support/createTestContext';

/** The production functions and adapters, against the fake sources and a store with the fixture. */
export async function createOfficialDataHarness(now: string, { timeoutMs = 60_000 } = {}) {
  const context = createTestContext(now);
  const { firestore } = context;
  const { rateHistory, rateCheckedDate, cpiSeries } = officialDataFixture;
  await firestore
    .doc('officialData/referenceRates')
    .set({ history: rateHistory, checkedDate: rateCheckedDate });
  await firestore.doc('officialData/cpiSeries').set({ series: cpiSeries });

  const fake = await startFakeOfficialDataServer({
    port: 0,
    getNow: context.clock.getNow,
  });
  onTestFinished(fake.close);
  const source = createOfficialDataSource({
    bwoBaseUrl: fake.url,
    bfsBaseUrl: fake.url,
    timeoutMs,
    retryDelayMs: 1,
  });
  const functions = createOfficialDataFunctions(context, source);

  return {
    context,
    fake,
    source,
    runDailyRefresh: () => functions.refreshOfficialData.run({} as ScheduledEvent),
    runPublicationPoll: () => functions.pollRatePublication.run({} as ScheduledEvent),
    getCurrentRate: () => callFunction(functions.getCurrentRate, {}),
    getCpiSeries: async () => (await callFunction(functions.getCpiSeries, {})).series,
    getRateDrops: async () =>
      (await firestore.collection('rateDrops').get()).docs.map((snapshot) => snapshot.data()),
    getAlertReasons: () =>
      context.logger.entries.flatMap(({ fields }) => fields.reason ?? []).join('\n'),
  };
}
