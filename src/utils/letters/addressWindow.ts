import type { NamedAddress } from '../address/addressSchema';
import { formatAddressLines } from '../address/formatAddress';

/**
 * The recipient's text box, in millimetres from the top left corner of page 1. It lies inside
 * Pingen's left address area: x 22 to 107.5, y 60 to 85.5.
 */
export const recipientBox = { left: 23, top: 61, width: 83, fontSizePoints: 10, lineHeight: 1.2 };

/** Some iOS releases print CSS lengths 6.7 % larger than specified. */
const MAX_PRINT_SCALE = 1.067;
const MAX_LINE_COUNT = 5;
const POINTS_PER_MILLIMETRE = 72 / 25.4;
const LINE_WIDTH_EM =
  (recipientBox.width * POINTS_PER_MILLIMETRE) / (recipientBox.fontSizePoints * MAX_PRINT_SCALE);

/** Upper bounds of the advance widths in Helvetica, Arial and Roboto. The first match applies. */
const characterWidths: [pattern: RegExp, widthEm: number][] = [
  [/[\u0300-\u036f]/, 0],
  [/[ijl'’]/, 0.25],
  [/[ I.,:;!]/, 0.28],
  [/[frt()-]/, 0.35],
  [/[cksvxyz/]/, 0.53],
  [/[mwMW]/, 0.95],
  [/[a-z\d]/, 0.57],
  [/[GOQ]/, 0.78],
  [/[A-Z&]/, 0.73],
];
const FALLBACK_WIDTH_EM = 1.02;

function measureText(text: string): number {
  return [...text.normalize('NFD')].reduce(
    (sum, character) =>
      sum +
      (characterWidths.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH_EM),
    0,
  );
}

/** Wraps at spaces. A word wider than a line starts a new one and breaks anywhere. */
function countWrappedLines(text: string): number {
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const word of text.split(' ')) {
    usedWidth += measureText(` ${word}`);
    if (usedWidth <= LINE_WIDTH_EM) continue;
    const wordWidth = measureText(word);
    lineCount += Math.ceil(wordWidth / LINE_WIDTH_EM);
    usedWidth = wordWidth % LINE_WIDTH_EM;
  }
  return lineCount;
}

export function formatRecipientLines(address: NamedAddress): string[] {
  return [address.name, ...formatAddressLines(address)];
}

/** True if `address` takes at most the five lines that the envelope's window shows. */
export function doesAddressFitWindow(address: NamedAddress): boolean {
  const lineCount = formatRecipientLines(address).reduce(
    (sum, line) => sum + countWrappedLines(line),
    0,
  );
  return lineCount <= MAX_LINE_COUNT;
}
