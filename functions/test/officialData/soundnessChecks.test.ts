import { describe, expect, test } from 'vitest';
import { bundledOfficialData } from '../../../src/data/bundledOfficialData';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { findCpiDefects } from '../../src/services/officialData/cpiChecks';
import {
  fetchVerifiedCpiSeries,
  fetchVerifiedRates,
} from '../../src/services/officialData/fetchVerifiedData';
import { findRateDrop } from '../../src/services/officialData/findRateDrop';
import { findRateDefects } from '../../src/services/officialData/rateChecks';
import { createFakeOfficialDataSource } from './createFakeOfficialDataSource';

const { rateHistory } = officialDataFixture;
const createRow = (validFrom: string, rateBasisPoints: number) => ({ validFrom, rateBasisPoints });
const appendRow = (validFrom: string, rate: number) => [...rateHistory, createRow(validFrom, rate)];

test('the bundled data has no defect', () => {
  const { rateCheckedDate } = bundledOfficialData;
  expect(findRateDefects(bundledOfficialData.rateHistory, rateCheckedDate)).toEqual([]);
  expect(findCpiDefects(bundledOfficialData.cpiSeries, rateCheckedDate)).toEqual([]);
});

describe('fetchVerifiedRates', () => {
  const verifyRates = (content: object) =>
    fetchVerifiedRates(createFakeOfficialDataSource(content), rateHistory, '2027-06-01');

  test.each([
    ['a rate between quarter points', appendRow('2027-03-02', 110), 'not a quarter point'],
    ['a skipped quarter', appendRow('2027-06-02', 125), 'quarter before row 2027-06-02'],
    ['a removed old row', rateHistory.toSpliced(5, 1), 'quarter before row 2010-03-02'],
    ['a removed first row', rateHistory.slice(1), 'quarter before row 2008-12-02'],
    ['a duplicate row', appendRow('2026-12-02', 125), 'not later than row 2026-12-02'],
    ['a row from the future', appendRow('2028-03-02', 125), 'cannot have been published'],
  ])('rejects %s', async (_description, rows, expectedMessage) => {
    await expect(verifyRates({ rows })).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['an outdated copy', rateHistory.slice(0, -1), 'Known row 2026-12-02 is missing'],
    [
      'an inserted row',
      rateHistory.toSpliced(1, 0, createRow('2008-10-02', 350)),
      'Row 2008-10-02 was inserted before known rows',
    ],
    [
      'a rate that is not its rounded average',
      [...rateHistory, { ...createRow('2027-03-02', 125), averageRateBasisPoints: 112 }],
      'Row 2027-03-02: the average of 112 basis points does not round to 125',
    ],
  ])('reports %s as a deviation', async (_description, rows, expectedDeviation) => {
    expect((await verifyRates({ rows })).deviations).toEqual([expectedDeviation]);
  });

  test.each([113, 137])('accepts an average of %i for a rate of 125', async (average) => {
    const rows = [
      ...rateHistory,
      { ...createRow('2027-03-02', 125), averageRateBasisPoints: average },
    ];
    expect(await verifyRates({ rows })).toEqual({
      table: appendRow('2027-03-02', 125),
      deviations: [],
    });
  });

  test.each([100, 150])('rejects a change to %i while the second page is down', async (rate) => {
    const rows = appendRow('2027-03-02', rate);
    await expect(verifyRates({ rows, currentRate: null })).rejects.toThrow('unavailable');
  });

  test('accepts a confirming row while the second page is down', async () => {
    const rows = appendRow('2027-03-02', 125);
    expect(await verifyRates({ rows, currentRate: null })).toEqual({ table: rows, deviations: [] });
  });

  test('rejects a confirming row that the second page contradicts', async () => {
    const rows = appendRow('2027-03-02', 125);
    await expect(verifyRates({ rows, currentRate: 100 })).rejects.toThrow('second page has 100');
  });
});

describe('fetchVerifiedCpiSeries', () => {
  const oldBase = { '2030-10': 100, '2030-11': 100.2 };
  const verifySeries = (cpiSeries: object) =>
    fetchVerifiedCpiSeries(
      createFakeOfficialDataSource({ cpiSeries }),
      { '2030-10': oldBase },
      '2031-02-13',
    );

  test('accepts new months and a new base', async () => {
    const series = {
      '2030-10': { ...oldBase, '2030-12': 100.4, '2031-01': 100.1 },
      '2030-12': { '2030-12': 100, '2031-01': 99.7 },
    };
    expect(await verifySeries(series)).toEqual({ table: series, deviations: [] });
  });

  test.each([
    ['a skipped month', { '2030-10': { ...oldBase, '2031-01': 100.1 } }, 'no value for 2030-12'],
    ['a zero', { '2030-10': { ...oldBase, '2030-12': 0 } }, 'not positive'],
    ['a shifted column', { '2030-10': oldBase, '2030-11': oldBase }, 'not 100 in its own month'],
    ['a future month', { '2031-03': { '2031-03': 100 } }, 'cannot have been published'],
  ])('rejects %s', async (_description, series, expectedMessage) => {
    await expect(verifySeries(series)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['an outdated copy', { '2030-10': { '2030-10': 100 } }, 'known value of 2030-11 is missing'],
    ['a slipped digit', { '2030-10': { ...oldBase, '2030-12': 110.2 } }, 'jumps from 100.2'],
    [
      'a base that stops',
      { '2030-10': oldBase, '2030-12': { '2030-12': 100 } },
      'Base 2030-10 has no value for 2030-12',
    ],
  ])('reports %s as a deviation', async (_description, series, expectedDeviation) => {
    const { deviations } = await verifySeries(series);
    expect(deviations).toEqual([expect.stringContaining(expectedDeviation)]);
  });
});

describe('findRateDrop', () => {
  const dates = ['2027-03-02', '2027-06-02', '2027-09-02'];
  const createHistory = (rates: number[]) =>
    rates.map((rate, index) => createRow(dates[index], rate));

  test.each([
    ['a drop', [125], [125, 100], '2027-06-02'],
    ['a missed drop that was confirmed since', [125], [125, 100, 100], '2027-06-02'],
    ['the later of two missed drops', [125], [125, 100, 75], '2027-09-02'],
    ['a missed rise that was reversed', [125], [125, 150, 125], '2027-09-02'],
    ['the newest row corrected to a drop', [125, 125], [125, 100], '2027-06-02'],
    ['a known drop', [125, 100], [125, 100], undefined],
    ['the confirmation of a known drop', [125, 100], [125, 100, 100], undefined],
    ['a missed drop that was reversed', [125], [125, 100, 125], undefined],
    ['the correction of a mistaken rise', [150, 125, 150], [150, 125, 125], undefined],
  ])('for %s', (_description, knownRates, rates, expectedValidFrom) => {
    const rateDrop = findRateDrop(createHistory(knownRates), createHistory(rates));
    expect(rateDrop?.validFrom).toBe(expectedValidFrom);
  });
});
