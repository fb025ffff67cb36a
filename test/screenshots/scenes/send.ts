import { defineScenes, type Scene } from '../support/defineScenes';
import {
  createDeliveredCase,
  createLetter,
  createOrder,
  createPaidCase,
  createSignature,
  createSignedCase,
  createSignedTerms,
  createClaim,
  pendingOrderState,
  TEST_DATE,
} from '../../fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';

const caseId = 'case-1';
const paymentId = 'payment-7f3a91c4';
const signatures = { name: 'Signatures', params: { caseId } } as const;
const preview = { name: 'Preview', params: { caseId, letterKind: 'request' } } as const;
const payment = { name: 'Payment', params: { caseId, letterId: 'letter-request' } } as const;
const caseDetail = { name: 'CaseDetail', params: { caseId } } as const;
const letterPdf = { name: 'LetterPdf', params: { caseId, idempotencyKey: 'key-request' } } as const;
const draftPdf = {
  name: 'DraftPdf',
  params: { caseId, letterKind: 'request', isRegistered: true },
} as const;

const halfSignedCase = createSignedCase({
  signedTerms: createSignedTerms({ signatures: [createSignature(), null] }),
});
const outdatedClaim = createClaim({
  currentRateBasisPoints: 150,
  monthlySavingCents: 3015,
  effectiveDate: '2027-04-01',
});
const officialDataStubs = {
  getCurrentRate: {
    rateBasisPoints: 125,
    publishedDate: '2026-12-01',
    checkedDate: TEST_DATE,
    history: officialDataFixture.rateHistory,
  },
  getCpiSeries: { series: officialDataFixture.cpiSeries },
};

function createPayScene(name: string, changes: Partial<Scene>): Scene {
  return {
    name,
    cases: [createSignedCase()],
    route: preview,
    interact: (page) => page.getByRole('button', { name: /· CHF/ }).last().click(),
    ...changes,
    server: { ...officialDataStubs, ...changes.server },
  };
}

function createPaymentScene(name: string, orderChanges): Scene {
  const order = createOrder({ ...pendingOrderState, ...orderChanges });
  return {
    name,
    cases: [createPaidCase(order)],
    route: payment,
    server: { getPaymentStatus: order },
  };
}

function createStatusScene(name: string, orderChanges): Scene {
  return {
    name,
    date: '2027-01-12',
    cases: [createPaidCase({ paymentId, ...orderChanges })],
    route: caseDetail,
  };
}

const unpaidFailure = { ...pendingOrderState, checkoutUrl: null, paymentStatus: 'failed' } as const;
const failure = {
  mailingStatus: 'failed',
  failureReason: 'partnerFailure',
  endedDate: '2027-01-11',
};

defineScenes([
  { name: 'signatures', cases: [halfSignedCase], route: signatures },
  {
    name: 'signatures-missing',
    cases: [halfSignedCase],
    route: signatures,
    interact: (page, t) => page.getByRole('button', { name: t('common.next') }).click(),
  },
  {
    name: 'signatures-figures-changed',
    cases: [createSignedCase({ signedTerms: createSignedTerms({ claim: outdatedClaim }) })],
    route: signatures,
  },
  {
    name: 'preview',
    cases: [createSignedCase({ formDrafts: { requestMailClass: { isRegistered: true } } })],
    route: preview,
  },
  {
    name: 'preview-reminder',
    date: '2027-02-12',
    cases: [createDeliveredCase()],
    route: { name: 'Preview', params: { caseId, letterKind: 'reminder' } },
  },
  {
    name: 'preview-unavailable',
    date: '2027-03-10',
    cases: [createDeliveredCase()],
    route: { name: 'Preview', params: { caseId, letterKind: 'reminder' } },
  },
  {
    name: 'recipient',
    date: '2027-02-12',
    cases: [createDeliveredCase()],
    route: { name: 'Recipient', params: { caseId } },
  },
  { name: 'draft-pdf', cases: [createSignedCase()], route: draftPdf },
  {
    name: 'draft-translation',
    cases: [createSignedCase({ parties: { ...halfSignedCase.parties, letterLanguage: 'fr' } })],
    settings: { language: 'en' },
    route: draftPdf,
    interact: (page) => page.getByRole('radio').last().click(),
  },
  { name: 'letter-pdf', cases: [createPaidCase()], hasLetterPdfs: true, route: letterPdf },
  { name: 'letter-pdf-missing', cases: [createPaidCase()], route: letterPdf },
  createPayScene('preparing', { server: { startPayment: 'pending' } }),
  createPayScene('offline', { isOffline: true }),
  createPayScene('unreachable', {}),
  createPayScene('rate-stale', { server: { startPayment: { errorCode: 'rateStale' } } }),
  createPayScene('daily-limit', { server: { startPayment: { errorCode: 'dailyLimitExceeded' } } }),
  createPayScene('address-rejected', {
    server: {
      startPayment: ({ idempotencyKey }) =>
        createOrder({ ...unpaidFailure, idempotencyKey, failureReason: 'addressRejected' }),
    },
  }),
  createPaymentScene('payment-waiting', {}),
  createPaymentScene('payment-declined', { isDeclined: true }),
  createPaymentScene('payment-expired', { ...unpaidFailure, failureReason: 'expired' }),
  { ...createPaymentScene('payment-unreachable', {}), server: {} },
  createStatusScene('status-payment-pending', pendingOrderState),
  { ...createStatusScene('status-queued', {}), date: TEST_DATE },
  createStatusScene('status-cancelling', { mailingStatus: 'cancelling' }),
  createStatusScene('status-cancelled', {
    mailingStatus: 'cancelled',
    refundStatus: 'refunded',
    endedDate: TEST_DATE,
  }),
  createStatusScene('status-refund-pending', { ...failure, refundStatus: 'pending' }),
  createStatusScene('status-refund-failed', { ...failure, refundStatus: 'failed' }),
  createStatusScene('status-returned', {
    mailingStatus: 'returned',
    returnReason: 'wrongAddress',
    sentDate: '2027-01-11',
    endedDate: '2027-01-12',
  }),
  {
    name: 'status-reminder-refunded',
    date: '2027-02-16',
    cases: [
      createDeliveredCase({
        letters: [
          ...createDeliveredCase().letters,
          createLetter(
            { kind: 'reminder' },
            {
              ...failure,
              amountCents: 690,
              refundStatus: 'refunded',
              paidDate: '2027-02-12',
              endedDate: '2027-02-15',
            },
          ),
        ],
      }),
    ],
    route: caseDetail,
  },
  {
    ...createStatusScene('cancel-letter', {}),
    interact: (page, t) => page.getByRole('button', { name: t('send.cancel.action') }).click(),
  },
  {
    ...createStatusScene('delete-queued-case', {}),
    async interact(page, t) {
      await page.getByRole('button', { name: t('cases.detail.menu') }).click();
      await page.getByRole('button', { name: t('cases.detail.actions.deleteCase') }).click();
      await page.getByText(t('send.delete.title')).waitFor();
    },
  },
]);
