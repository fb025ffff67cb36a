import * as v from 'valibot';
import type { Offer } from '../case/answerSchema';
import { addMonthsToDate, type IsoDate } from '../dates/isoDate';
import { formatAmount } from '../format/formatNumbers';
import { parseChfAmount } from '../input/parseChfAmount';
import { netRentLimits } from '../wizard/leaseForm';

export type OfferFormError =
  | 'rentMissing'
  | 'rentMalformed'
  | 'rentAmbiguous'
  | 'rentTooLow'
  | 'rentTooHigh'
  | 'rentNotLower'
  | 'startDateMissing'
  | 'startDateTooEarly';

export interface OfferFormValues {
  newRent: string;
  startDate: IsoDate | null;
}

export interface OfferLimits {
  sentDate: IsoDate;
  previousRentCents: number | null;
}

export function getOfferFormValues(offer: Offer | null): OfferFormValues {
  return offer
    ? { newRent: formatAmount(offer.newRentCents), startDate: offer.startDate }
    : { newRent: '', startDate: null };
}

/** Returns the rent in cents, or the error code. */
function parseNewRent(text: string, previousRentCents: number | null): number | OfferFormError {
  const amount = parseChfAmount(text);
  if (amount.kind === 'invalid') {
    if (amount.reason === 'empty') return 'rentMissing';
    return amount.reason === 'ambiguousSeparator' ? 'rentAmbiguous' : 'rentMalformed';
  }
  // An amount below half the previous rent is the reduction, entered in place of the rent.
  if (amount.cents < (previousRentCents ?? netRentLimits.minCents) / 2) return 'rentTooLow';
  if (previousRentCents !== null && amount.cents >= previousRentCents) return 'rentNotLower';
  return amount.cents > netRentLimits.maxCents ? 'rentTooHigh' : amount.cents;
}

/** The fields of a lower rent. `newRent` is typed text on input and cents on output. */
export function createOfferEntries({ sentDate, previousRentCents }: OfferLimits) {
  return {
    newRent: v.pipe(
      v.string(),
      v.rawTransform(({ dataset, addIssue, NEVER }) => {
        const result = parseNewRent(dataset.value, previousRentCents);
        if (typeof result === 'number') return result;
        addIssue({ message: result });
        return NEVER;
      }),
    ),
    startDate: v.pipe(
      v.nullable(v.string()),
      v.string('startDateMissing'),
      v.minValue(addMonthsToDate(sentDate, -12), 'startDateTooEarly'),
    ),
  };
}

export function createOfferFormSchema(limits: OfferLimits) {
  return v.pipe(
    v.object(createOfferEntries(limits)),
    v.transform(({ newRent, startDate }): Offer => ({ newRentCents: newRent, startDate })),
  );
}
