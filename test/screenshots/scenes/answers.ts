import type { Page } from '@playwright/test';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { createDeliveredCase } from '../../fixtures/caseFixtures';
import { acceptance, createSelfSentCase, partialAnswer, refusal } from '../../fixtures/statusCases';
import { defineScenes, type Scene } from '../support/defineScenes';

function createScene(
  name: string,
  routeName: 'Answer' | 'Offer' | 'FollowUp' | 'SelfSentRequest',
  rentCase: RentCase,
  changes: Partial<Scene> = {},
): Scene {
  const route = { name: routeName, params: { caseId: rentCase.id } };
  return { name, date: '2027-01-24', cases: [rentCase], route, ...changes };
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

const waitingCase = createDeliveredCase();
const refusedCase = createDeliveredCase({ answer: refusal });
const offerCase = createDeliveredCase({ answer: partialAnswer });
const fullOffer = { newRentCents: 206_000, startDate: '2027-05-01' };

defineScenes([
  createScene('answer', 'Answer', waitingCase),
  createScene('answer-accepted', 'Answer', createDeliveredCase({ answer: acceptance })),
  createScene('answer-refused', 'Answer', refusedCase),
  createScene('answer-more-time-error', 'Answer', waitingCase, {
    async interact(page, t) {
      await page.getByRole('radio', { name: t('cases.answer.kinds.extension.label') }).click();
      await pressButton(page, t('cases.answer.save'));
    },
  }),
  createScene(
    'offer-empty',
    'Offer',
    createDeliveredCase({ answer: { ...partialAnswer, offer: null } }),
  ),
  createScene('offer', 'Offer', offerCase),
  createScene(
    'offer-meets-claim',
    'Offer',
    createDeliveredCase({ answer: { ...partialAnswer, offer: fullOffer } }),
  ),
  createScene('offer-accept-sheet', 'Offer', offerCase, {
    interact: (page, t) => pressButton(page, t('cases.answer.offer.accept')),
  }),
  createScene('offer-self-sent', 'Offer', createSelfSentCase({ answer: partialAnswer })),
  createScene('follow-up-waiting', 'FollowUp', waitingCase),
  createScene('follow-up-no-answer', 'FollowUp', waitingCase, { date: '2027-02-15' }),
  createScene('follow-up-refused', 'FollowUp', refusedCase),
  createScene('follow-up-deadline-near', 'FollowUp', waitingCase, { date: '2027-03-08' }),
  createScene('follow-up-late', 'FollowUp', waitingCase, { date: '2027-03-14' }),
  createScene('follow-up-self-sent', 'FollowUp', createSelfSentCase(), { date: '2027-02-08' }),
  { name: 'self-sent', route: { name: 'SelfSentRequest' } },
  createScene(
    'self-sent-registered',
    'SelfSentRequest',
    createSelfSentCase({
      selfSentRequest: { sentDate: '2027-01-04', isRegistered: true, deliveredDate: '2027-01-05' },
    }),
  ),
]);
