import * as v from 'valibot';
import {
  createOfferEntries,
  getOfferFormValues,
  type OfferFormValues,
  type OfferLimits,
} from '../answers/offerForm';
import type { Conciliation, Outcome } from '../case/conciliationSchema';
import { getEarlierDate, type IsoDate } from '../dates/isoDate';

export const outcomeKinds = ['agreement', 'noAgreement', 'withdrawn'] as const;

export interface OutcomeValues extends OfferFormValues {
  kind: Outcome['kind'] | null;
  date: IsoDate;
}

export type OutcomeError = 'kindMissing' | 'dateOutOfRange';

export function createOutcomeValues(
  conciliation: Conciliation | null,
  today: IsoDate,
): OutcomeValues {
  const outcome = conciliation?.outcome;
  return {
    kind: outcome?.kind ?? null,
    date: outcome?.date ?? getEarlierDate(conciliation?.hearingDate ?? today, today),
    ...getOfferFormValues(outcome?.kind === 'agreement' ? outcome.offer : null),
  };
}

export function createOutcomeSchema(limits: OfferLimits, today: IsoDate) {
  const date = v.pipe(
    v.string(),
    v.check((value) => value >= limits.sentDate && value <= today, 'dateOutOfRange'),
  );
  return v.pipe(
    v.variant(
      'kind',
      [
        v.object({ kind: v.literal('agreement'), date, ...createOfferEntries(limits) }),
        v.object({ kind: v.picklist(['noAgreement', 'withdrawn']), date }),
      ],
      'kindMissing',
    ),
    v.transform((values): Outcome => {
      if (values.kind !== 'agreement') return values;
      const offer = { newRentCents: values.newRent, startDate: values.startDate };
      return { kind: values.kind, date: values.date, offer };
    }),
  );
}
