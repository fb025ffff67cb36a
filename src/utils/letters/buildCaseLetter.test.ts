import {
  createClaim,
  createDeliveredCase,
  createParties,
  createSignedCase,
  createSignedTerms,
} from '../../../test/fixtures/caseFixtures';
import { createFilingCase } from '../../../test/fixtures/conciliationFixtures';
import { buildLetter, expectPhrases, readLetter } from '../../../test/fixtures/letterText';
import { refusalReasons } from '../case/answerSchema';
import { languages } from '../language';
import { letterKinds } from '../prices';

const manager = { ...createParties().landlord, name: 'Muster Verwaltung GmbH' };

describe('request', () => {
  test.each([
    [
      'de',
      [
        'Art. 270a OR',
        'Art. 13 VMWG',
        '1. Juli 2024',
        '2. September 2025',
        '1. Mai 2027',
        'nächstmöglichen Kündigungstermin',
        'ohne Anerkennung',
        'innert 30 Tagen',
      ],
    ],
    [
      'fr',
      [
        '270a CO',
        '13 OBLF',
        '1er juillet 2024',
        '2 septembre 2025',
        '1er mai 2027',
        'prochain terme',
        'sans reconnaissance',
        'dans les 30 jours',
      ],
    ],
    [
      'it',
      [
        '270a CO',
        '13 OLAL',
        '1° luglio 2024',
        '2 settembre 2025',
        '1° maggio 2027',
        'prossima scadenza',
        'senza riconoscimento',
        'entro 30 giorni',
      ],
    ],
  ])('in %s states the legal basis, the dates and every figure', (letterLanguage, phrases) => {
    const text = readLetter(
      createSignedCase({ parties: createParties({ letterLanguage }) }),
      'request',
    );
    expectPhrases(text, [...phrases, 'Anna Muster', 'Luca Muster', 'Lindenstrasse 14']);
    expectPhrases(text, [
      '1.75 %',
      '1.25 %',
      '−5.66 %',
      '107.7',
      '108.4',
      '+0.26 %',
      '0.50 %',
      '+1.25 %',
      '−4.15 %',
    ]);
    expectPhrases(text, ['CHF 2’150.00', 'CHF −89.25', 'CHF 2’060.75']);
  });

  test('goes to the manager and names the landlord', () => {
    const content = buildLetter(
      createSignedCase({ parties: createParties({ propertyManager: manager }) }),
      'request',
    );
    expect(content.recipientAddress).toEqual(manager);
    expect(content.referenceLines).toContain('Vermieterschaft: Muster Immobilien AG');
  });

  test('without flat costs concedes none', () => {
    const claim = createClaim({ costPercentPerYear: 0, costOffsetPercent: 0 });
    const text = readLetter(
      createSignedCase({ signedTerms: createSignedTerms({ claim }) }),
      'request',
    );
    expect(text).toContain('eine Pauschale ist deshalb nicht eingerechnet');
  });

  test('shows deflation as a further reduction', () => {
    const claim = createClaim({ inflationOffsetPercent: -0.04 });
    expect(
      readLetter(createSignedCase({ signedTerms: createSignedTerms({ claim }) }), 'request'),
    ).toContain('−0.04 %');
  });
});

describe('reminder', () => {
  test('names the request, its delivery and the final date', () => {
    expectPhrases(readLetter(createDeliveredCase(), 'reminder'), [
      'vom 10. Januar 2027',
      'am 12. Januar 2027 zugestellt',
      'bis zum 28. Februar 2027',
      'Schlichtungsbehörde',
    ]);
  });

  test('alleges lateness only after the response deadline', () => {
    expect(
      readLetter(createDeliveredCase(), 'reminder', { letterDate: '2027-02-11' }),
    ).not.toContain('abgelaufen');
    expect(readLetter(createDeliveredCase(), 'reminder', { letterDate: '2027-02-12' })).toContain(
      'abgelaufen',
    );
  });

  test('throws when it would leave the landlord too little time', () => {
    expect(() =>
      buildLetter(createDeliveredCase(), 'reminder', { letterDate: '2027-03-02' }),
    ).toThrow(RangeError);
  });

  test('refers to a self-sent request by its date, with the Italian article elided', () => {
    const selfSentRequest = { sentDate: '2027-01-11', isRegistered: false, deliveredDate: null };
    const text = readLetter(createSignedCase({ selfSentRequest }), 'reminder', { language: 'it' });
    expect(text).toContain('Con lettera dell’11 gennaio 2027');
    expect(text).not.toContain('recapitata');
  });
});

describe('document request', () => {
  test.each(languages)('in %s has its own wording for each reason', (language) => {
    const texts = refusalReasons.map((reason) =>
      readLetter(
        createDeliveredCase({ answer: { kind: 'refused', receivedDate: '2027-02-01', reason } }),
        'docRequest',
        { language },
      ),
    );
    expect(new Set(texts).size).toBe(refusalReasons.length);
  });

  test('mentions no answer if none came', () => {
    expect(readLetter(createDeliveredCase(), 'docRequest')).not.toContain('Ihre Antwort');
  });
});

describe.each(letterKinds)('every %s', (kind) => {
  test.each([
    ['de', /\b(wir|uns|unser\w*)\b/i, /\b(ich|mir|mein\w*)\b/i],
    ['fr', /\b(nous|notre|nos)\b/i, /\b(je|j’|me|mon|ma|mes)\b/i],
    ['it', /iamo\b|\b(ci|nostr[oa])\b/i, /\b(ho|mi|mi[oa]|prego|chiedo)\b/i],
    ['en', /\b(we|our)\b/i, /\b(I|my)\b/],
  ])('in %s speaks for as many tenants as sign', (language, pluralPattern, singularPattern) => {
    const soleTenantCase = createFilingCase(
      {},
      { parties: createParties({ tenantNames: ['Anna Muster'] }) },
    );
    expect(readLetter(soleTenantCase, kind, { language })).not.toMatch(pluralPattern);
    expect(readLetter(createFilingCase(), kind, { language })).not.toMatch(singularPattern);
  });

  test('survives a JSON round trip', () => {
    const content = buildLetter(createFilingCase(), kind);
    expect(JSON.parse(JSON.stringify(content))).toStrictEqual(content);
  });
});
