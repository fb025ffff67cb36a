import { expect, test } from '@playwright/test';
import directory from '../../src/data/authorities.json';
import { letterLanguages } from '../../src/utils/language';
import { doesAddressFitWindow, formatRecipientLines } from '../../src/utils/letters/addressWindow';
import type { LetterContent } from '../../src/utils/letters/LetterContent';
import { letterKinds } from '../../src/utils/prices';
import { createParties, createSignedCase } from '../fixtures/caseFixtures';
import {
  addressArea,
  findRestrictedInk,
  listInkPoints,
  listUnembeddedFonts,
  normalizeText,
  readPageSize,
  readPageTexts,
  readTextInArea,
} from './support/inspectPdf';
import {
  buildContent,
  createLongestCase,
  createTypicalCase,
  longTenantNames,
  printLetter,
  printScales,
} from './support/letterCases';

const [, largestScale] = printScales;

function removeSpaces(text: string) {
  return normalizeText(text).replaceAll(' ', '');
}

function expectPartnerLayout(pdf: Uint8Array, content: LetterContent) {
  const pageCount = content.kind === 'conciliation' ? 2 : 1;
  expect(readPageTexts(pdf)).toHaveLength(pageCount);
  expect(removeSpaces(readTextInArea(pdf, addressArea))).toBe(
    removeSpaces(formatRecipientLines(content.recipientAddress).join('')),
  );
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    expect(findRestrictedInk(pdf, pageNumber)).toBeUndefined();
  }
}

for (const kind of letterKinds) {
  for (const language of letterLanguages) {
    for (const [caseName, createCase] of [
      ['typical', createTypicalCase],
      ['longest', createLongestCase],
    ] as const) {
      test(`the ${caseName} ${kind} in ${language} meets the partner's layout at both scales`, async ({
        page,
      }) => {
        const content = buildContent(createCase(language), kind);
        for (const scale of printScales) {
          const pdf = await printLetter(page, content, scale);
          expectPartnerLayout(pdf, content);
        }
      });
    }
  }
}

test('a request is A4 and embeds its fonts', async ({ page }) => {
  const pdf = await printLetter(page, buildContent(createLongestCase('de'), 'request'));
  expect(readPageSize(pdf)).toEqual([210, 297]);
  expect(listUnembeddedFonts(pdf)).toEqual([]);
});

test('accents, apostrophes and markup in names are printed as typed, as sender and as signer', async ({
  page,
}) => {
  const pdf = await printLetter(page, buildContent(createLongestCase('de'), 'request'));
  const text = removeSpaces(readPageTexts(pdf)[0]);
  for (const name of longTenantNames) {
    expect(name).toHaveLength(80);
    expect(text.split(removeSpaces(name)).length - 1).toBe(2);
  }
});

test('each tenant’s signature is drawn', async ({ page }) => {
  const content = buildContent(createLongestCase('de'), 'request');
  const signedInkCount = listInkPoints(await printLetter(page, content), 1).length;
  for (const omitted of content.signers) {
    const signers = content.signers.map((signer) =>
      signer === omitted ? { ...signer, signature: null } : signer,
    );
    const pdf = await printLetter(page, { ...content, signers });
    expect(signedInkCount - listInkPoints(pdf, 1).length).toBeGreaterThan(100);
  }
});

for (const [description, tenantNames] of [
  ['four names of 80 capitals', longTenantNames.map((name) => name.toUpperCase())],
  ['four names of 80 wide letters without a space', Array(4).fill('W'.repeat(80))],
  [
    'the longest names that keep the regular type size',
    Array(4).fill('WANNER MUSTER '.repeat(3).slice(0, 34)),
  ],
] as const) {
  for (const kind of ['request', 'conciliation'] as const) {
    test(`a ${kind} with ${description} keeps the postage area blank`, async ({ page }) => {
      const typicalCase = createTypicalCase('fr');
      const parties = createParties({ tenantNames: [...tenantNames], letterLanguage: 'fr' });
      const { signedTerms } = createSignedCase({ parties });
      const letters = typicalCase.letters.map((letter) => ({ ...letter, signedTerms }));
      const content = buildContent({ ...typicalCase, signedTerms, letters }, kind);
      expectPartnerLayout(await printLetter(page, content, largestScale), content);
    });
  }
}

test('a request in regular type with the longest property and landlord stays on one page', async ({
  page,
}) => {
  const parties = {
    ...createLongestCase('fr').parties!,
    tenantNames: Array(4).fill('Marie-Christine Wanner-Musterfrau'),
    returnAddress: createParties().rentalAddress,
  };
  const content = buildContent(createSignedCase({ parties }), 'request');
  expectPartnerLayout(await printLetter(page, content, largestScale), content);
});

test('the longest addresses that doesAddressFitWindow accepts are inside the window', async ({
  page,
}) => {
  const content = buildContent(createTypicalCase('de'), 'request');
  for (const word of ['Wohnbaugenossenschaft ', 'IMMOBILIEN ', 'illi ', 'W', 'Société de ']) {
    const recipientAddress = Array.from({ length: 120 }, (_value, index) => ({
      ...content.recipientAddress,
      name: ''.padEnd(120 - index, word).trim(),
    })).find(doesAddressFitWindow)!;
    const longContent = { ...content, recipientAddress };
    expectPartnerLayout(await printLetter(page, longContent, largestScale), longContent);
  }
});

test('the ten longest authority addresses are inside the window', async ({ page }) => {
  const content = buildContent(createTypicalCase('de'), 'conciliation');
  const addresses = directory.authorities
    .map(({ address }) => address)
    .sort((first, second) => JSON.stringify(second).length - JSON.stringify(first).length);
  for (const recipientAddress of addresses.slice(0, 10)) {
    const longContent = { ...content, recipientAddress };
    expectPartnerLayout(await printLetter(page, longContent, largestScale), longContent);
  }
});
