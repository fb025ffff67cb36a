import { normalizeText } from '../input/normalizeText';

/**
 * Returns a Swiss number as `079 123 45 67` and a foreign one as `+` and its digits, or null if
 * `text` is neither.
 */
export function parsePhoneNumber(text: string): string | null {
  const digits = normalizeText(text)
    .replace(/^(\+|00)([\d ]+)\(0\)/, '+$2')
    .replace(/[\s()/.'’\u2010-\u2015-]/g, '')
    .replace(/^00/, '+')
    .replace(/^\+410?/, '0');
  const swissParts = /^(0[1-9]\d)(\d{3})(\d{2})(\d{2})$/.exec(digits);
  if (swissParts) return swissParts.slice(1).join(' ');
  // E.164 allows at most 15 digits.
  return /^\+[1-9]\d{7,14}$/.test(digits) ? digits : null;
}
