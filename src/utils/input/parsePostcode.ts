/** Reads a Swiss postcode such as ` 8004`, `80 04` or `ch-8004`. Returns null for anything else. */
export function parsePostcode(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  return /^(?:ch[-\u2010-\u2015.]?)?([1-9]\d{3})$/i.exec(compactText)?.[1] ?? null;
}
