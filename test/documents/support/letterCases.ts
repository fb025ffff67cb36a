import type { Page } from '@playwright/test';
import { addressLimits } from '../../../src/utils/address/addressSchema';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { findAuthorityById, selectAuthority } from '../../../src/utils/conciliation/authorities';
import type { LetterLanguage } from '../../../src/utils/language';
import { buildCaseLetter } from '../../../src/utils/letters/buildCaseLetter';
import type { LetterContent } from '../../../src/utils/letters/LetterContent';
import { renderLetterHtml } from '../../../src/utils/letters/rendering/renderLetterHtml';
import type { LetterKind } from '../../../src/utils/prices';
import {
  createLetter,
  createParties,
  deliveredOrderState,
  TEST_DATE,
} from '../../fixtures/caseFixtures';
import {
  createFilingCase,
  createPhotos,
  FILING_DATE,
  signFiling,
} from '../../fixtures/conciliationFixtures';

/** Older iOS releases print a CSS pixel as 0.8 pt instead of 0.75 pt. */
export const printScales = [1, 0.8 / 0.75];

function fillText(text: string, length: number) {
  return `${text.padEnd(length - 1, ' Wanner-Muster')}x`;
}

export const longTenantNames = ['Šarić', 'Nguyễn', "D'Alessio & Söhne", '<b>'].map((name) =>
  fillText(name, 80),
);

function createLongAddress(name: string) {
  return {
    name: fillText(name, addressLimits.name),
    careOf: fillText('Hausgemeinschaft', addressLimits.careOf),
    street: fillText('Obere Hauptstrasse', addressLimits.street),
    houseNo: '1234 bis A',
    poBox: fillText('Postfach', addressLimits.poBox),
    postcode: '9000',
    city: fillText('St. Gallen', addressLimits.city),
  };
}

function selectAuthorityById(id: string, language: LetterLanguage) {
  return { ...selectAuthority(findAuthorityById(id)!, language), language };
}

const authorityIds = { de: 'sg-st-gallen', fr: 'ge', it: 'ti-bellinzona' };

export function createTypicalCase(letterLanguage: LetterLanguage): RentCase {
  const authority = selectAuthorityById(authorityIds[letterLanguage], letterLanguage);
  return signFiling(
    createFilingCase(
      { authority, photos: createPhotos('lease', 2) },
      {
        parties: createParties({ letterLanguage }),
        answer: { kind: 'refused', receivedDate: '2027-02-08', reason: 'costs' },
      },
    ),
  );
}

/** Every name and address is at its limit, and every optional sentence and enclosure is present. */
export function createLongestCase(letterLanguage: LetterLanguage): RentCase {
  const parties = createParties({
    letterLanguage,
    tenantNames: longTenantNames,
    rentalAddress: createLongAddress('Rental'),
    landlord: createLongAddress('Erbengemeinschaft'),
    propertyManager: {
      ...createParties().landlord!,
      name: "D'Alessio & Söhne <b> Liegenschaftsverwaltung und Treuhand Muster AG",
      poBox: 'Postfach 1234',
    },
  });
  const offer = { newRentCents: 212_000, startDate: '2027-11-01' };
  const rentCase = createFilingCase(
    {
      authority: selectAuthorityById('ne-boudry', letterLanguage),
      nonSigningTenant: { tenantIndex: null, address: createLongAddress('Mia') },
      photos: (['lease', 'rentNotice', 'answer'] as const).flatMap((group) =>
        createPhotos(group, 1),
      ),
    },
    {
      parties,
      answer: {
        kind: 'partial',
        receivedDate: '2027-02-11',
        reason: 'localRents',
        offer,
        isOfferAccepted: false,
      },
    },
  );
  const followUps = (['reminder', 'docRequest'] as const).map((kind) =>
    createLetter({ kind }, deliveredOrderState),
  );
  return signFiling({ ...rentCase, letters: [...rentCase.letters, ...followUps] });
}

export function buildContent(rentCase: RentCase, kind: LetterKind) {
  const letterDate = kind === 'request' ? TEST_DATE : FILING_DATE;
  return buildCaseLetter({ rentCase, kind, letterDate, isRegistered: true });
}

export async function printLetter(page: Page, content: LetterContent, scale = 1) {
  await page.setContent(renderLetterHtml(content));
  return page.pdf({ format: 'A4', scale });
}
