import fc from 'fast-check';
import { formatChf } from '../format/formatNumbers';
import { parseChfAmount } from './parseChfAmount';

test.each([
  '2150',
  ' 2150 ',
  '2150.',
  "2'150",
  '2’150',
  '2‘150',
  '2`150',
  '2´150',
  "2' 150",
  '2 150',
  '2\u00a0150',
  '2\u202f150',
  "2'150.–",
  '2150.-',
  '2150.--',
  '2150,—',
  '2150 .-',
  '2150-',
  '2150.–.',
  '2150.---',
  "2''150",
  '2\u00ad150',
  '2150.- mtl.',
  'CHF 2150 netto pro Monat',
  '2.150.–',
  'CHF 2150.00',
  'chf2150',
  'CHF: 2150',
  'Fr. 2150',
  'SFr. 2’150.-',
  '2150 Fr.',
  '2150.- CHF',
  '2150 Franken',
  '2 150 francs',
  '2150 franchi',
  'CHF 2150 / Monat',
  '2150 par mois',
  '2,150.00',
  '2.150,00',
  '２１５０',
  '\u200e2150\n',
])('%j is CHF 2150', (text) => {
  expect(parseChfAmount(text)).toEqual({ kind: 'valid', cents: 215_000 });
});

test.each([
  ['Fr. 2 150,50', 215_050],
  ['2150,5', 215_050],
  ['2150 . 05', 215_005],
  ['1130.10', 113_010],
  ['2.15', 215],
  ['0', 0],
  ["1'234'567.89", 123_456_789],
])('%j is %i cents', (text, cents) => {
  expect(parseChfAmount(text)).toEqual({ kind: 'valid', cents });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['CHF', 'empty'],
  ['2.150', 'ambiguousSeparator'],
  ['CHF 2,150', 'ambiguousSeparator'],
  ['2150.505', 'tooManyDecimals'],
  ["2'150.500", 'tooManyDecimals'],
  ['-2150', 'negative'],
  ['CHF −2150', 'negative'],
  ['€ 2150', 'foreignCurrency'],
  ['2150 EUR', 'foreignCurrency'],
  ['21 50', 'malformed'],
  ["21'50", 'malformed'],
  ['2150 + 200', 'malformed'],
  ['2000-2200', 'malformed'],
  ['2150.50.10', 'malformed'],
  ['2e3', 'malformed'],
  ['850²', 'malformed'],
  ['2150 brutto', 'malformed'],
  ['215O', 'malformed'],
  ['-', 'negative'],
  ['9'.repeat(20), 'tooLong'],
  ['1 '.repeat(50), 'tooLong'],
])('%j is refused as %s', (text, reason) => {
  expect(parseChfAmount(text)).toEqual({ kind: 'invalid', reason });
});

test('every formatted amount parses back to its cents', () => {
  const property = fc.property(fc.nat(1_000_000_000), (cents) => {
    expect(parseChfAmount(formatChf(cents))).toEqual({ kind: 'valid', cents });
  });
  fc.assert(property, { seed: 2150, numRuns: 500 });
});
