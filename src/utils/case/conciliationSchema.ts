import * as v from 'valibot';
import { isoDateSchema } from '../dates/isoDate';
import { offerSchema } from './answerSchema';

const outcomeSchema = v.variant('kind', [
  v.object({ kind: v.literal('agreement'), date: isoDateSchema, offer: offerSchema }),
  v.object({ kind: v.picklist(['noAgreement', 'withdrawn']), date: isoDateSchema }),
]);

export const conciliationSchema = v.object({
  /** The day on which the tenant posted a printed filing. */
  postedDate: v.nullable(isoDateSchema),
  hearingDate: v.nullable(isoDateSchema),
  outcome: v.nullable(outcomeSchema),
});
export type Conciliation = v.InferOutput<typeof conciliationSchema>;
