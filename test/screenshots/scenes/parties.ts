import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createAddressValues } from '../../../src/utils/address/addressForm';
import type { Address } from '../../../src/utils/address/addressSchema';
import { createDraftCase, createLease, createParties } from '../../fixtures/caseFixtures';
import { defineScenes } from '../support/defineScenes';

const route = { name: 'Parties', params: { caseId: 'case-1' } } as const;
const lease = createLease({ areTerminationDatesConfirmed: false, isCostRateConfirmed: false });
const { rentalAddress, landlord } = createParties();

function createTownCase(town: Partial<Address>, draft: Record<string, unknown> = {}) {
  const parties = createParties({ rentalAddress: { ...rentalAddress, ...town } });
  return createDraftCase({ lease, parties, formDrafts: { parties: draft } });
}

function submitParties(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('common.next') }).click();
}

const zurich = { postcode: '8004', city: 'Zürich' };
const lucerne = { postcode: '6003', city: 'Luzern' };

defineScenes([
  { name: 'parties-empty', cases: [createDraftCase({ lease })], route },
  { name: 'parties-errors', cases: [createDraftCase({ lease })], route, interact: submitParties },
  { name: 'parties-zurich', cases: [createTownCase(zurich)], route },
  {
    name: 'parties-lucerne',
    cases: [createTownCase(lucerne, { datesAnswer: 'leaseDates', terminationMonths: [3, 6, 9] })],
    route,
  },
  {
    name: 'parties-changed-result',
    cases: [createTownCase(zurich, { datesAnswer: 'customary' })],
    route,
    interact: submitParties,
  },
  {
    name: 'parties-all-fields',
    cases: [
      createDraftCase({
        parties: createParties({
          tenantNames: ['Anna Muster', 'Luca Muster', 'Milena Šarić', 'Thi Nguyễn'],
        }),
        formDrafts: {
          parties: {
            hasReturnAddress: true,
            returnAddress: { ...createAddressValues(rentalAddress), postcode: '1008', city: '' },
            recipientKind: 'both',
            propertyManager: {
              ...createAddressValues(landlord),
              name: 'Muster Verwaltung AG',
              poBox: 'Postfach 12',
              postcode: '9001',
              isTownConfirmed: false,
            },
          },
        },
      }),
    ],
    route,
    interact: submitParties,
  },
  {
    name: 'parties-address-rejected',
    cases: [createDraftCase({ parties: createParties() })],
    route: { name: 'Parties', params: { caseId: 'case-1', isAddressRejected: true } },
  },
]);
