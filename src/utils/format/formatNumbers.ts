// Formatted here because `Intl.NumberFormat` gives different Swiss output on each platform.

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

/** `206075` becomes `2’060.75`. */
export function formatAmount(cents: number): string {
  const digits = (Math.abs(cents) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, '’');
  return cents < 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** `206075` becomes `CHF 2’060.75`. */
export function formatChf(cents: number): string {
  return `CHF${NO_BREAK_SPACE}${formatAmount(cents)}`;
}

/** Like `formatChf`, but whole francs have no decimals: `107100` becomes `CHF 1’071`. */
export function formatCompactChf(cents: number): string {
  return formatChf(cents).replace(/\.00$/, '');
}

/** Rounds half away from zero to 0.01: `5.6603` becomes `5.66 %`. */
export function formatPercent(percent: number): string {
  // `toFixed(6)` removes binary noise, which would otherwise round 1.005 down.
  const hundredths = Math.round(Number((Math.abs(percent) * 100).toFixed(6)));
  return `${formatAmount(Math.sign(percent) * hundredths)}${NO_BREAK_SPACE}%`;
}

/** Like `formatPercent`, with a plus sign on values that round above zero. */
export function formatSignedPercent(percent: number): string {
  const text = formatPercent(percent);
  return percent > 0 && text !== formatPercent(0) ? `+${text}` : text;
}

/** `125` becomes `1.25 %`. */
export function formatRate(rateBasisPoints: number): string {
  return formatPercent(rateBasisPoints / 100);
}

/** BFS publishes index values with one decimal: `109` becomes `109.0`. */
export function formatCpiValue(value: number): string {
  return value.toFixed(1);
}
