/**
 * Inserts soft hyphens into the German compounds of `name`, which exceed a line at large text
 * sizes. For screens only: a printed address must not contain them.
 */
export function hyphenateAuthorityName(name: string): string {
  return name.replace(
    /\B(schlichtung|stelle|behörde|kommission|verhältnis|streitigkeit|angelegenheit|wirtschaft)/g,
    '\u00ad$1',
  );
}
