import type { Page } from '@playwright/test';
import type { Lease } from '../../../src/utils/case/leaseSchema';
import { createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { defineScenes, type Scene } from '../support/defineScenes';

const route = { name: 'Result', params: { caseId: 'case-1' } } as const;

function createScene(name: string, changes: Partial<Lease>, interact?: Scene['interact']): Scene {
  const lease = createLease({ areTerminationDatesConfirmed: false, ...changes });
  return { name, cases: [createDraftCase({ lease })], route, interact };
}

function pressRow(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

const unchangedRate = {
  lastAdjustmentDate: '2026-04-01',
  baseCpiMonth: '2026-03',
  baseRateBasisPoints: 125,
};

defineScenes([
  createScene('claim', {}),
  createScene('claim-large', { netRentCents: 2_000_000, baseRateBasisPoints: 300 }),
  createScene('claim-indexed', { leaseType: 'indexed', firstTerminationDate: '2029-06-30' }),
  { ...createScene('claim-stale-rate', {}), date: '2027-03-02' },
  {
    name: 'claim-self-sent',
    cases: [
      createDraftCase({
        selfSentRequest: { sentDate: '2026-12-18', isRegistered: false, deliveredDate: null },
      }),
    ],
    route,
  },
  createScene('sheet-rate', {}, (page, t) => pressRow(page, t('wizard.result.rate'))),
  createScene('sheet-inflation', {}, (page, t) => pressRow(page, t('wizard.result.inflation'))),
  createScene('sheet-costs', {}, (page, t) => pressRow(page, t('wizard.result.costs'))),
  createScene('sheet-net', {}, (page, t) => pressRow(page, t('wizard.result.net'))),
  createScene('sheet-defences', {}, (page, t) => pressRow(page, t('wizard.result.defencesLink'))),
  createScene('sheet-dates', {}, (page, t) => pressRow(page, t('wizard.result.assumedDates'))),
  createScene('sheet-dates-months', { terminationMonths: [3, 9] }, (page, t) =>
    pressRow(page, t('wizard.result.assumedDates')),
  ),
  createScene('confirm-rate', { ...unchangedRate, isBaseRateConfirmed: false }),
  createScene('missing-cpi', { baseCpiMonth: '2026-12' }),
  createScene('no-claim-rate', unchangedRate),
  createScene('no-claim-rate-higher', { baseRateBasisPoints: 100 }),
  createScene('no-claim-inflation', {
    lastAdjustmentDate: '2017-10-01',
    baseCpiMonth: '2017-09',
    baseRateBasisPoints: 150,
  }),
  createScene('no-claim-costs', { lastAdjustmentDate: '2015-10-01', baseCpiMonth: '2015-09' }),
  ...(['stepped', 'fixedTerm', 'subsidised', 'luxury', 'holiday'] as const).map((leaseType) =>
    createScene(`no-claim-${leaseType.toLowerCase()}`, { leaseType }),
  ),
]);
