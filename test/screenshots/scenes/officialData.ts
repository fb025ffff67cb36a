import { createDraftCase } from '../../fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { defineScenes } from '../support/defineScenes';

const loweredData = {
  ...officialDataFixture,
  rateHistory: [
    ...officialDataFixture.rateHistory,
    { validFrom: '2027-03-02', rateBasisPoints: 100 },
  ],
  rateCheckedDate: '2027-03-01',
};

defineScenes([
  { name: 'rate-history', route: { name: 'RateHistory' } },
  { name: 'rate-history-own-rate', cases: [createDraftCase()], route: { name: 'RateHistory' } },
  {
    name: 'rate-history-equal-rate',
    route: { name: 'RateHistory', params: { baseRateBasisPoints: 125 } },
  },
  {
    name: 'rate-history-cantonal-rate',
    route: { name: 'RateHistory', params: { baseRateBasisPoints: 700 } },
  },
  {
    name: 'rate-history-after-drop',
    date: '2027-03-01',
    records: { officialData: JSON.stringify(loweredData) },
    route: { name: 'RateHistory' },
  },
  { name: 'rate-history-stale', date: '2027-03-02', route: { name: 'RateHistory' } },
  {
    name: 'rate-history-check-failed',
    date: '2027-03-02',
    route: { name: 'RateHistory' },
    interact: (page, t) =>
      page.getByRole('button', { name: t('officialData.check.action') }).click(),
  },
  { name: 'rate-hero-stale', date: '2027-03-02' },
  { name: 'sources', route: { name: 'Sources' } },
]);
