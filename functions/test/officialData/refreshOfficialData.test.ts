import { describe, expect, test } from 'vitest';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import {
  isStoredRateStale,
  writeRateHistory,
} from '../../src/services/officialData/officialDataStore';
import { createOfficialDataHarness } from './createOfficialDataHarness';

const ORDINARY_DAY = '2027-01-11T09:05:00+01:00';
const getMarchInstant = (time: string) => `2027-03-01T${time}:00+01:00`;

describe('the callable functions', () => {
  test('serve the bundled data from an empty database and contact no source', async () => {
    const { context, fake, ...harness } = await createOfficialDataHarness(ORDINARY_DAY);
    await context.firestore.recursiveDelete(context.firestore.collection('officialData'));

    expect((await harness.getCurrentRate()).history).toEqual(officialDataFixture.rateHistory);
    expect(await harness.getCpiSeries()).toEqual(officialDataFixture.cpiSeries);
    expect(fake.getState()).toMatchObject({ rateRequestCount: 0, cpiRequestCount: 0 });
  });

  test('serve a new rate and a new CPI month after the daily refresh', async () => {
    const harness = await createOfficialDataHarness(ORDINARY_DAY);
    harness.fake.publishLowerRate();
    harness.fake.publishCpiMonth();

    await harness.runDailyRefresh();

    expect(await harness.getCurrentRate()).toMatchObject({
      rateBasisPoints: 100,
      publishedDate: '2027-01-11',
      checkedDate: '2027-01-11',
    });
    // 101.4 × 1.003
    expect((await harness.getCpiSeries())['2025-12']?.['2026-12']).toBe(101.7);
    expect(harness.context.logger.getAlerts()).toEqual([]);
  });
});

describe('the rate drop event', () => {
  test('is recorded once by concurrent and repeated refreshes', async () => {
    const harness = await createOfficialDataHarness(getMarchInstant('08:15'));
    harness.fake.publishLowerRate();

    await Promise.all([harness.runPublicationPoll(), harness.runPublicationPoll()]);
    harness.context.clock.setNow('2027-06-01T09:05:00+02:00');
    await harness.runDailyRefresh();

    const [rateDrop, ...otherDrops] = await harness.getRateDrops();
    expect(otherDrops).toEqual([]);
    expect({ ...rateDrop, createdAt: rateDrop?.createdAt.toDate() }).toEqual({
      validFrom: '2027-03-02',
      rateBasisPoints: 100,
      previousRateBasisPoints: 125,
      createdAt: new Date(getMarchInstant('08:15')),
    });
    expect(harness.context.logger.getAlerts()).not.toContain('rateRefreshFailed');
  });

  test.each([
    ['a confirming row', 125],
    ['a rise', 150],
  ])('is not recorded for %s', async (_description, rateBasisPoints) => {
    const harness = await createOfficialDataHarness(getMarchInstant('08:15'));
    harness.fake.publishRate(rateBasisPoints);

    await harness.runPublicationPoll();

    expect(await harness.getCurrentRate()).toMatchObject({
      rateBasisPoints,
      publishedDate: '2027-03-01',
    });
    expect(await harness.getRateDrops()).toEqual([]);
  });

  test('a slow refresh does not overwrite a row that was stored meanwhile', async () => {
    const harness = await createOfficialDataHarness(getMarchInstant('08:15'));
    harness.fake.publishLowerRate();
    await harness.runPublicationPoll();
    const { rateHistory } = officialDataFixture;

    await expect(writeRateHistory(harness.context, rateHistory, rateHistory)).rejects.toThrow(
      'updated concurrently',
    );
    expect((await harness.getCurrentRate()).rateBasisPoints).toBe(100);
  });
});

describe('on a publication day', () => {
  test('the poll contacts BWO only from 08:00 until the row is stored', async () => {
    const { context, fake, runPublicationPoll } = await createOfficialDataHarness(ORDINARY_DAY);
    const countRequestsAt = async (time: string) => {
      const previousCount = fake.getState().rateRequestCount;
      context.clock.setNow(getMarchInstant(time));
      await runPublicationPoll();
      return fake.getState().rateRequestCount - previousCount;
    };

    fake.setRateFailure('latePublication');
    expect(await countRequestsAt('07:45')).toBe(0);
    expect(await countRequestsAt('08:00')).toBe(1);
    fake.setRateFailure(null);
    expect(await countRequestsAt('08:15')).toBe(2);
    expect(await countRequestsAt('08:30')).toBe(0);
    expect(context.logger.getAlerts()).toEqual([]);
  });

  test('the rate is stale, with an alert, from 09:00 until the row is stored', async () => {
    const { context, fake, ...harness } = await createOfficialDataHarness(getMarchInstant('08:59'));
    fake.setRateFailure('latePublication');
    expect(await isStoredRateStale(context)).toBe(false);

    context.clock.setNow(getMarchInstant('09:00'));
    await harness.runPublicationPoll();
    expect(await isStoredRateStale(context)).toBe(true);
    expect(context.logger.getAlerts()).toEqual(['rateStale']);

    fake.setRateFailure(null);
    await harness.runPublicationPoll();
    expect(await isStoredRateStale(context)).toBe(false);
    expect(context.logger.getAlerts()).toEqual(['rateStale']);
  });

  test('a table without the due row does not advance the checked date', async () => {
    const harness = await createOfficialDataHarness('2027-03-03T12:00:00+01:00');
    harness.fake.setRateFailure('latePublication');

    await harness.runPublicationPoll();

    expect((await harness.getCurrentRate()).checkedDate).toBe('2027-01-10');
  });
});

test('a refresh after a year without one stores every missed row', async () => {
  const harness = await createOfficialDataHarness('2028-01-10T09:05:00+01:00');

  await harness.runDailyRefresh();

  const { history } = await harness.getCurrentRate();
  expect(history.slice(-4).map((row) => row.validFrom)).toEqual([
    '2027-03-02',
    '2027-06-02',
    '2027-09-02',
    '2027-12-02',
  ]);
});

test('a CPI month that is two weeks overdue raises an alert', async () => {
  const harness = await createOfficialDataHarness('2027-01-19T09:05:00+01:00');

  await harness.runDailyRefresh();

  expect(harness.context.logger.getAlerts()).toEqual(['cpiOverdue']);
});
