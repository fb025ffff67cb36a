import { describe, expect, test } from 'vitest';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { createOfficialDataHarness } from './createOfficialDataHarness';

const NOW = '2027-01-11T09:05:00+01:00';

/** Both sources have news, so that data which slipped through would show. */
async function createHarnessWithNews(options?: { timeoutMs: number }) {
  const harness = await createOfficialDataHarness(NOW, options);
  harness.fake.publishLowerRate();
  harness.fake.publishCpiMonth();
  return harness;
}

describe('when BWO fails', () => {
  test.each([
    ['maintenancePage', 'rateRefreshFailed', 'no reference rate table', 1],
    ['missingHeaderRow', 'rateRefreshFailed', 'no reference rate table', 1],
    ['status429', 'rateRefreshFailed', 'status 429', 3],
    ['status503', 'rateRefreshFailed', 'status 503', 3],
    ['oversizedBody', 'rateRefreshFailed', 'exceeded maxByteCount', 1],
    ['rewrittenValue', 'rateDataRejected', 'Row 2008-09-10 changed from 350 to 375', 2],
    ['pagesDisagree', 'rateDataRejected', '100 basis points, but the second page has 125', 2],
  ] as const)(
    '%s keeps the last good rate, records no drop and still stores the CPI',
    async (mode, expectedAlert, expectedReason, expectedRequestCount) => {
      const harness = await createHarnessWithNews();
      harness.fake.setRateFailure(mode);

      await harness.runDailyRefresh();

      expect(await harness.getCurrentRate()).toEqual({
        rateBasisPoints: 125,
        publishedDate: '2026-12-01',
        checkedDate: '2027-01-10',
        history: officialDataFixture.rateHistory,
      });
      expect(await harness.getRateDrops()).toEqual([]);
      expect(harness.context.logger.getAlerts()).toEqual([expectedAlert]);
      expect(harness.getAlertReasons()).toContain(expectedReason);
      expect(harness.fake.getState().rateRequestCount).toBe(expectedRequestCount);
      expect((await harness.getCpiSeries())['2025-12']).toHaveProperty('2026-12');
    },
  );

  test('the drop is recorded by the first refresh after the recovery', async () => {
    const harness = await createHarnessWithNews();
    harness.fake.setRateFailure('pagesDisagree');
    await harness.runDailyRefresh();

    harness.fake.setRateFailure(null);
    await harness.runDailyRefresh();

    expect(await harness.getRateDrops()).toMatchObject([{ rateBasisPoints: 100 }]);
  });
});

describe('when BFS fails', () => {
  test.each([
    ['maintenancePage', 'cpiRefreshFailed', 'JSON', 1],
    ['emptyListing', 'cpiRefreshFailed', 'no current workbook', 1],
    ['truncatedWorkbook', 'cpiRefreshFailed', 'Error', 2],
    ['missingHeaderRow', 'cpiRefreshFailed', 'no header row', 2],
    ['status429', 'cpiRefreshFailed', 'status 429', 3],
    ['status503', 'cpiRefreshFailed', 'status 503', 3],
    ['oversizedBody', 'cpiRefreshFailed', 'exceeded maxByteCount', 1],
    ['rewrittenValue', 'cpiDataRejected', 'the value of 2026-11 changed from 101.4 to 101.7', 2],
  ] as const)(
    '%s keeps the last good series and still checks the rate',
    async (mode, expectedAlert, expectedReason, expectedRequestCount) => {
      const harness = await createOfficialDataHarness(NOW);
      harness.fake.publishCpiMonth();
      harness.fake.setCpiFailure(mode);

      await harness.runDailyRefresh();

      expect(await harness.getCpiSeries()).toEqual(officialDataFixture.cpiSeries);
      expect(await harness.getRateDrops()).toEqual([]);
      expect(harness.context.logger.getAlerts()).toEqual([expectedAlert]);
      expect(harness.getAlertReasons()).toContain(expectedReason);
      expect(harness.fake.getState().cpiRequestCount).toBe(expectedRequestCount);
      expect(await harness.getCurrentRate()).toMatchObject({ checkedDate: '2027-01-11' });
    },
  );
});

test('a timeout of both sources keeps the last good data and records no drop', async () => {
  const harness = await createHarnessWithNews({ timeoutMs: 200 });
  harness.fake.setRateFailure('timeout');
  harness.fake.setCpiFailure('timeout');

  await harness.runDailyRefresh();

  expect((await harness.getCurrentRate()).history).toEqual(officialDataFixture.rateHistory);
  expect(await harness.getCpiSeries()).toEqual(officialDataFixture.cpiSeries);
  expect(await harness.getRateDrops()).toEqual([]);
  expect(harness.context.logger.getAlerts().sort()).toEqual([
    'cpiRefreshFailed',
    'rateRefreshFailed',
  ]);
  expect(harness.getAlertReasons().match(/TimeoutError/g)).toHaveLength(2);
});
