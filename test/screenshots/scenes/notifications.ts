import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  createSignedCase,
} from '../../fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { defineScenes } from '../support/defineScenes';

const history = [
  ...officialDataFixture.rateHistory,
  { validFrom: '2027-03-02', rateBasisPoints: 100 },
];
const afterDrop = {
  date: '2027-03-02',
  notificationPermission: 'granted',
  server: {
    updateInstallation: {},
    getCpiSeries: { series: officialDataFixture.cpiSeries },
    getCurrentRate: {
      history,
      rateBasisPoints: 100,
      publishedDate: '2027-03-01',
      checkedDate: '2027-03-02',
    },
  },
} as const;
const alertOn = { isRateAlertEnabled: true, rateAlertValidSince: '2025-09-02' };
const noClaimLease = createLease({
  netRentCents: 168_000,
  baseRateBasisPoints: 125,
  lastAdjustmentDate: '2026-04-01',
  baseCpiMonth: '2026-03',
});

defineScenes([
  {
    ...afterDrop,
    name: 'file-again',
    cases: [createDeliveredCase(), createDraftCase({ id: 'case-2', lease: noClaimLease })],
    interact: (page, t) => page.getByText(t('notifications.fileAgain.title')).waitFor(),
  },
  {
    ...afterDrop,
    name: 'file-again-without-lease',
    settings: alertOn,
    interact: (page, t) => page.getByText(t('notifications.fileAgain.title')).waitFor(),
  },
  {
    name: 'denied-home',
    date: '2027-02-10',
    cases: [createDeliveredCase()],
    settings: alertOn,
    notificationPermission: 'denied',
  },
  {
    name: 'not-asked-case',
    date: '2027-01-24',
    cases: [createDeliveredCase()],
    route: { name: 'CaseDetail', params: { caseId: 'case-1' } },
  },
  {
    name: 'rate-alert-unreachable',
    settings: alertOn,
    notificationPermission: 'granted',
    interact: (page, t) => page.getByText(t('notifications.rateAlert.pending')).waitFor(),
  },
  {
    name: 'permission-hint',
    cases: [createSignedCase()],
    route: { name: 'Preview', params: { caseId: 'case-1', letterKind: 'request' } },
  },
]);
