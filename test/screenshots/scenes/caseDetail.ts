import type { RentCase } from '../../../src/utils/case/caseSchema';
import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  createSignedCase,
} from '../../fixtures/caseFixtures';
import {
  addLetter,
  createFollowUp,
  createReturnedCase,
  createSelfSentCase,
  partialAnswer,
  refusal,
  statusCases,
} from '../../fixtures/statusCases';
import { defineScenes, type Scene } from '../support/defineScenes';

function createScene(name: string, date: string, ...cases: RentCase[]): Scene {
  const route = { name: 'CaseDetail', params: { caseId: 'case-1' } } as const;
  return { name, date, cases, route, notificationPermission: 'granted' };
}

function toKebabCase(name: string) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

const sentReminder = createFollowUp('reminder', '2027-02-12', {
  mailingStatus: 'handedOver',
  sentDate: '2027-02-15',
});

defineScenes([
  ...Object.entries(statusCases).map(([status, { date, rentCase }]) =>
    createScene(toKebabCase(status), date, rentCase),
  ),
  createScene(
    'no-claim',
    '2027-01-10',
    createDraftCase({ lease: createLease({ baseRateBasisPoints: 125 }) }),
  ),
  createScene('day-14', '2027-01-25', createDeliveredCase()),
  createScene('last-day', '2027-03-12', createDeliveredCase()),
  createScene('reminder-sent', '2027-02-16', addLetter(createDeliveredCase(), sentReminder)),
  createScene(
    'more-time',
    '2027-01-24',
    createDeliveredCase({ extensionRequestDate: '2027-01-22' }),
  ),
  createScene(
    'offer-accepted',
    '2028-01-15',
    createDeliveredCase({ answer: { ...partialAnswer, isOfferAccepted: true } }),
  ),
  createScene(
    'unsaved-answer',
    '2027-01-24',
    createDeliveredCase({ formDrafts: { answer: refusal } }),
  ),
  createScene('offer-lapsed', '2027-03-20', createDeliveredCase({ answer: partialAnswer })),
  createScene('self-sent', '2027-01-10', createSelfSentCase()),
  createScene(
    'replaced',
    '2027-01-22',
    createReturnedCase('wrongAddress'),
    createSignedCase({ id: 'case-2', previousCaseId: 'case-1' }),
  ),
  createScene(
    'earlier-deadline',
    '2027-01-22',
    createSignedCase({ previousCaseId: 'case-0' }),
    createReturnedCase('unknown', { id: 'case-0' }),
  ),
  {
    ...createScene('menu', '2027-01-24', createDeliveredCase()),
    interact: (page, t) => page.getByRole('button', { name: t('cases.detail.menu') }).click(),
  },
  {
    ...createScene('close-sheet', '2027-01-24', createDeliveredCase()),
    async interact(page, t) {
      await page.getByRole('button', { name: t('cases.detail.menu') }).click();
      await page.getByRole('button', { name: t('cases.detail.actions.closeCase') }).click();
    },
  },
]);
