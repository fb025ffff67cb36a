export const letterKinds = ['request', 'reminder', 'docRequest', 'conciliation'] as const;
export type LetterKind = (typeof letterKinds)[number];

export const MIN_REQUEST_PRICE_CENTS = 990;
export const MAX_REQUEST_PRICE_CENTS = 2990;
export const FOLLOW_UP_PRICE_CENTS = 690;
export const REGISTERED_MAIL_PRICE_CENTS = 790;
const PRICE_PERCENT_OF_SAVING = 30;

/** 30 % of the monthly saving, rounded half up to CHF 0.10 and clamped to CHF 9.90–29.90. */
export function calculateRequestPriceCents(monthlySavingCents: number): number {
  const roundedCents = Math.round((monthlySavingCents * PRICE_PERCENT_OF_SAVING) / 1000) * 10;
  return Math.min(Math.max(roundedCents, MIN_REQUEST_PRICE_CENTS), MAX_REQUEST_PRICE_CENTS);
}

export interface OrderPrice {
  letterCents: number;
  registeredMailCents: number;
  totalCents: number;
}

/** The app displays this price and the server charges it. */
export function calculateOrderPrice({
  letterKind,
  isRegistered,
  monthlySavingCents,
}: {
  letterKind: LetterKind;
  isRegistered: boolean;
  monthlySavingCents: number;
}): OrderPrice {
  const letterCents =
    letterKind === 'request'
      ? calculateRequestPriceCents(monthlySavingCents)
      : FOLLOW_UP_PRICE_CENTS;
  const registeredMailCents = isRegistered ? REGISTERED_MAIL_PRICE_CENTS : 0;
  return { letterCents, registeredMailCents, totalCents: letterCents + registeredMailCents };
}
