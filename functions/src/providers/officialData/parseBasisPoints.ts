/** Converts BWO's spellings, such as `1,25 %`, `3 %` and `2,5 % *`. Throws on any other text. */
export function parseBasisPoints(text: string): number {
  const match = /^(\d{1,2})(?:[,.](\d{1,2}))?\s*%?[\s*]*$/.exec(text);
  if (!match) throw new Error(`"${text}" is not a percentage with at most two decimals`);
  const [, integerDigits, decimalDigits = ''] = match;
  return Number(integerDigits) * 100 + Number(decimalDigits.padEnd(2, '0'));
}
