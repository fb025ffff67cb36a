import type { RentCase } from '../../../src/utils/case/caseSchema';
import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  createParties,
} from '../../fixtures/caseFixtures';
import { acceptance, createSelfSentCase, statusCases } from '../../fixtures/statusCases';
import { defineScenes } from '../support/defineScenes';

function createCaseAt(street: string, houseNo: string, changes: Partial<RentCase>) {
  const rentalAddress = {
    careOf: '',
    poBox: '',
    postcode: '6003',
    city: 'Luzern',
    street,
    houseNo,
  };
  return createDeliveredCase({ id: street, parties: createParties({ rentalAddress }), ...changes });
}

const acceptedCase = createCaseAt('Seeweg', '8', {
  answer: { ...acceptance, offer: { newRentCents: 206_750, startDate: '2026-10-01' } },
});

defineScenes([
  { name: 'empty' },
  {
    name: 'cases',
    date: '2027-02-19',
    cases: [acceptedCase, createDeliveredCase()],
    settings: { isRateAlertEnabled: true },
    server: { updateInstallation: {} },
    notificationPermission: 'granted',
  },
  {
    name: 'notifications-denied',
    date: '2027-02-10',
    cases: [createDeliveredCase()],
    notificationPermission: 'denied',
  },
  {
    name: 'unnamed-and-long',
    notificationPermission: 'granted',
    cases: [
      createDraftCase({ id: 'draft' }),
      createDraftCase({ id: 'no-claim', lease: createLease({ baseRateBasisPoints: 125 }) }),
      createSelfSentCase(),
      createCaseAt('Promenade des Champs-Fréchets et du Vieux-Pressoir', '128bis', {}),
    ],
  },
  {
    name: 'many-statuses',
    date: '2027-01-24',
    notificationPermission: 'granted',
    cases: Object.entries(statusCases)
      .filter(([, { date }]) => date <= '2027-01-24')
      .map(([id, { rentCase }]) => ({ ...rentCase, id })),
  },
  { name: 'unreadable', cases: [acceptedCase], records: { 'case:damaged': 'damaged' } },
]);
