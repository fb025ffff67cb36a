import { readPageText } from './bwoPage';
import { parseBasisPoints } from './parseBasisPoints';

const CURRENT_RATE_PATTERN = /Aktueller Referenzzinssatz\s*:?\s*([\d,.]+)\s*(?:%|Prozent)/gi;

/** Returns the basis points that BWO's overview page names as the current rate. */
export function parseCurrentRatePage(html: string): number {
  const matches = [...readPageText(html).matchAll(CURRENT_RATE_PATTERN)];
  const [rate, ...otherRates] = new Set(matches.map(([, text = '']) => parseBasisPoints(text)));
  if (rate === undefined) throw new Error('The page names no current reference rate');
  if (otherRates.length > 0) {
    throw new Error(`The page names several current rates: ${[rate, ...otherRates].join(', ')}`);
  }
  return rate;
}
