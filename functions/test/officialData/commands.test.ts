import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { runOperatorCommand } from '../../scripts/officialData/runOperatorCommand';
import { writeBundledData } from '../../scripts/officialData/writeBundledData';
import { isStoredRateStale } from '../../src/services/officialData/officialDataStore';
import { createOfficialDataHarness } from './createOfficialDataHarness';

const PUBLICATION_DAY = '2027-03-01T10:00:00+01:00';

describe('the operator command', () => {
  async function createCommandHarness() {
    const harness = await createOfficialDataHarness(PUBLICATION_DAY);
    const runCommand = (line: string, shouldApply = true) =>
      runOperatorCommand(harness.context, harness.source, { args: line.split(' '), shouldApply });
    return { ...harness, runCommand };
  }

  test('only announces a drop unless it is applied', async () => {
    const harness = await createCommandHarness();

    const lines = await harness.runCommand('enter-rate 2027-03-02 1.00', false);

    expect(lines).toContain('Rate drop to 100 basis points: EVERY SUBSCRIBER GETS A PUSH');
    expect(await isStoredRateStale(harness.context)).toBe(true);
    expect(await harness.getRateDrops()).toEqual([]);
  });

  test('an entered row ends the stale state, and BWO does not repeat its drop', async () => {
    const harness = await createCommandHarness();

    await harness.runCommand('enter-rate 2027-03-02 1,00');
    expect(await isStoredRateStale(harness.context)).toBe(false);

    harness.fake.publishLowerRate();
    await harness.runDailyRefresh();
    expect(await harness.getRateDrops()).toMatchObject([{ validFrom: '2027-03-02' }]);
    expect(harness.context.logger.getAlerts()).not.toContain('rateDataRejected');
  });

  test('entering a row again corrects it without a second drop', async () => {
    const harness = await createCommandHarness();

    await harness.runCommand('enter-rate 2027-03-02 0.75');
    await harness.runCommand('enter-rate 2027-03-02 1');

    expect((await harness.getCurrentRate()).rateBasisPoints).toBe(100);
    expect(await harness.getRateDrops()).toHaveLength(1);
  });

  test.each([
    ['enter-rate 2027-03-02 1.1', 'not a quarter point'],
    ['enter-rate 2027-03-02 125', 'not a percentage'],
    ['enter-rate 02.03.2027 1.25', 'not a date'],
    ['enter-rate 2027-06-02 1.25', 'cannot have been published'],
    ['enter-rate 2027-03-02 1 25', 'Usage'],
    ['accept', 'Usage'],
  ])('refuses "%s"', async (line, expectedMessage) => {
    const harness = await createCommandHarness();

    await expect(harness.runCommand(line)).rejects.toThrow(expectedMessage);
    expect((await harness.getCurrentRate()).history).toEqual(officialDataFixture.rateHistory);
  });

  test('accepts corrections, after which the daily refresh succeeds again', async () => {
    const harness = await createCommandHarness();
    harness.fake.setRateFailure('rewrittenValue');
    harness.fake.setCpiFailure('rewrittenValue');

    expect(await harness.runCommand('accept-rates')).toContain(
      'Row 2008-09-10 changed from 350 to 375 basis points',
    );
    await harness.runCommand('accept-cpi');
    await harness.runDailyRefresh();

    expect((await harness.getCurrentRate()).history[0]?.rateBasisPoints).toBe(375);
    expect((await harness.getCpiSeries())['2025-12']?.['2026-11']).toBe(101.7);
    expect(harness.context.logger.getAlerts()).toEqual(['cpiOverdue']);
    expect(await harness.getRateDrops()).toEqual([]);
  });

  test('does not accept a table that the second page contradicts', async () => {
    const harness = await createCommandHarness();
    harness.fake.publishLowerRate();
    harness.fake.setRateFailure('pagesDisagree');

    await expect(harness.runCommand('accept-rates')).rejects.toThrow('second page');
  });
});

describe('the bundled data command', () => {
  async function createBundleHarness() {
    const { context, fake, source } = await createOfficialDataHarness(PUBLICATION_DAY);
    const outputDirectory = await mkdtemp(join(tmpdir(), 'bundled-data-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const options = { source, knownData: officialDataFixture, now: context.clock.getNow() };
    return {
      fake,
      outputDirectory,
      runCommand: (shouldAcceptCorrections = false) =>
        writeBundledData({ ...options, outputDirectory, shouldAcceptCorrections }),
      readJson: async (name: string) =>
        JSON.parse(await readFile(join(outputDirectory, name), 'utf8')),
    };
  }

  test('writes the new rate and the new CPI month', async () => {
    const { fake, runCommand, readJson } = await createBundleHarness();
    fake.publishLowerRate();
    fake.publishCpiMonth();

    await runCommand();

    expect(await readJson('referenceRates.json')).toMatchObject({
      checkedDate: '2027-03-01',
      history: [
        ...officialDataFixture.rateHistory,
        { validFrom: '2027-03-02', rateBasisPoints: 100 },
      ],
    });
    expect((await readJson('cpiSeries.json')).series['2025-12']['2026-12']).toBe(101.7);
  });

  test.each([
    ['rewrittenValue', 'changed from 350 to 375'],
    ['latePublication', 'lacks the row due on 2027-03-01'],
  ] as const)('writes no file after %s', async (mode, expectedMessage) => {
    const { fake, runCommand, outputDirectory } = await createBundleHarness();
    fake.setRateFailure(mode);

    await expect(runCommand()).rejects.toThrow(expectedMessage);
    expect(await readdir(outputDirectory)).toEqual([]);
  });

  test('writes a correction on request', async () => {
    const { fake, runCommand, readJson } = await createBundleHarness();
    fake.setRateFailure('rewrittenValue');

    await runCommand(true);

    expect((await readJson('referenceRates.json')).history[0].rateBasisPoints).toBe(375);
  });
});
