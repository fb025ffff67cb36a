import { normalizeText } from './normalizeText';

export type AmountError =
  | 'empty'
  | 'malformed'
  | 'negative'
  | 'foreignCurrency'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'tooLong';

type ParsedAmount = { kind: 'valid'; cents: number } | { kind: 'invalid'; reason: AmountError };

const MAX_TEXT_LENGTH = 60;
const MAX_FRANC_DIGIT_COUNT = 12;

const CURRENCY = String.raw`(?:chf|franken|francs?|franchi|s?frs?)\.?`;
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY}:?`);
const CURRENCY_SUFFIX = new RegExp(`${CURRENCY}$`);
const PER_MONTH_SUFFIX =
  /(?:(?:\/|pro|im|par|al|per|a) ?(?:monat|mt|mois|mese|month)|mtl|monatlich)\.?$/;
const NET_WORD = /\bnet(?:to|s|ti)?\b/;
/** East Asian keyboards type these. NFKC on all text would also read `850²` as `8502`. */
const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e]/g;
const FOREIGN_CURRENCY = /[€$£]|eur|usd|gbp/;
/** The dash that stands for zero cents, as in `2150.–`. */
const ZERO_CENTS_SUFFIX = / ?[.,]? ?-+\.?$/;
/** Francs, plain or in groups of three with one kind of separator, then optional cents. */
const AMOUNT = /^(\d+|[1-9]\d{0,2}([' .,])\d{3}(?:\2\d{3})*)(?:[.,](\d{0,2}))?$/;
/** `2.150` is a thousands separator abroad and a decimal point in Switzerland. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reduces typographic variants to ASCII and removes the words around the number. */
function normalizeAmountText(text: string): string {
  return normalizeText(text)
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(/['’‘ʼ`´′]+/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toLowerCase()
    .replace(NET_WORD, '')
    .trim()
    .replace(PER_MONTH_SUFFIX, '')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .trim()
    .replace(/ ?([.,']) ?/g, '$1');
}

function findSyntaxError(numberText: string): AmountError {
  if (FOREIGN_CURRENCY.test(numberText)) return 'foreignCurrency';
  if (numberText.startsWith('-')) return 'negative';
  return /^[\d' ]+[.,]\d{3,}$/.test(numberText) ? 'tooManyDecimals' : 'malformed';
}

/** Reads an amount in francs as people write it: `2'150.–`, `CHF 2150.00`, `Fr. 2 150,50`. */
export function parseChfAmount(text: string): ParsedAmount {
  if (text.trim().length > MAX_TEXT_LENGTH) return { kind: 'invalid', reason: 'tooLong' };
  const numberText = normalizeAmountText(text);
  if (numberText === '') return { kind: 'invalid', reason: 'empty' };
  if (AMBIGUOUS_AMOUNT.test(numberText)) return { kind: 'invalid', reason: 'ambiguousSeparator' };

  const match = AMOUNT.exec(numberText.replace(ZERO_CENTS_SUFFIX, ''));
  if (!match) return { kind: 'invalid', reason: findSyntaxError(numberText) };
  const [, francText = '', , centText = ''] = match;
  const francDigits = francText.replace(/\D/g, '');
  if (francDigits.length > MAX_FRANC_DIGIT_COUNT) return { kind: 'invalid', reason: 'tooLong' };
  return { kind: 'valid', cents: Number(francDigits + centText.padEnd(2, '0')) };
}
