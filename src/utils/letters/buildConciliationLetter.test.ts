import { strFromU8, unzipSync } from 'fflate';
import { createDeliveredCase, createParties } from '../../../test/fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  createPhotos,
} from '../../../test/fixtures/conciliationFixtures';
import { buildLetter, expectPhrases, readLetter } from '../../../test/fixtures/letterText';
import { renderLetterDocx } from './rendering/renderLetterDocx';

const manager = { ...createParties().landlord, name: 'Muster Verwaltung GmbH' };

describe('conciliation request', () => {
  test('states the parties, the relief, the dispute and the enclosures', () => {
    const offer = { newRentCents: 212_000, startDate: '2027-07-01' };
    const rentCase = createFilingCase(
      { photos: [...createPhotos('answer', 1), ...createPhotos('lease', 1)] },
      {
        parties: createParties({ propertyManager: manager }),
        answer: {
          kind: 'partial',
          receivedDate: '2027-02-01',
          reason: 'none',
          offer,
          isOfferAccepted: false,
        },
      },
    );
    expectPhrases(readLetter(rentCase, 'conciliation'), [
      'Telefon: 079 000 00 00',
      '(Vermieterschaft) Muster Immobilien AG, Marktgasse 3, 9000 St. Gallen vertreten durch Muster Verwaltung GmbH',
      'per 1. Mai 2027',
      'auf CHF 2’060.75 herabzusetzen',
      'zurückzuerstatten',
      'vom 10. Januar 2027',
      'am 1. Februar 2027 eingegangen',
      'CHF 2’120.00 per 1. Juli 2027',
      'Beilagen Mietvertrag Herabsetzungsbegehren vom 10. Januar 2027 Antwort der Vermieterschaft',
    ]);
  });

  test('takes the authority’s language', () => {
    const rentCase = createFilingCase({}, { parties: createPartiesInTown('1204', 'Genève') });
    expect(buildLetter(rentCase, 'conciliation').language).toBe('fr');
  });

  test('names a co-tenant who will not sign as a respondent and not as sender', () => {
    const address = { ...manager, name: 'Anna Muster' };
    const rentCase = createFilingCase({ nonSigningTenant: { tenantIndex: 0, address } });
    expect(buildLetter(rentCase, 'conciliation').senderAddress.name).toBe('Luca Muster');
    expectPhrases(readLetter(rentCase, 'conciliation'), [
      '(Mitmieterschaft) Anna Muster',
      'Ich ersuche',
    ]);
  });

  test('marks missing facts with placeholders', () => {
    const parties = {
      ...createPartiesInTown('6900', 'Lugano'),
      landlord: null,
      propertyManager: manager,
    };
    expectPhrases(readLetter(createDeliveredCase({ parties }), 'conciliation'), [
      '[Schlichtungsbehörde]',
      '[Name der Vermieterschaft]',
      '[Telefonnummer]',
    ]);
  });

  test('as a Word file has the same sentences, with names kept as text', async () => {
    const parties = createParties({ tenantNames: ['Šarić <b> & Nguyễn'] });
    const content = buildLetter(createFilingCase({}, { parties }), 'conciliation');
    const xml = strFromU8(unzipSync(await renderLetterDocx(content))['word/document.xml']);
    const sentences = content.pages.flat().flatMap((block) => block.text ?? block.items ?? []);
    expectPhrases(xml, [
      content.subject,
      ...sentences,
      ...content.enclosures.titles,
      'Šarić &lt;b&gt; &amp; Nguyễn',
    ]);
  });
});
