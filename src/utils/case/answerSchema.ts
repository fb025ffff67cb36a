import * as v from 'valibot';
import { isoDateSchema } from '../dates/isoDate';

export const refusalReasons = [
  'costs',
  'inflation',
  'reservation',
  'improvements',
  'yield',
  'localRents',
  'none',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

/** A lower rent that the landlord offered or that conciliation settled. */
export const offerSchema = v.object({ newRentCents: v.number(), startDate: isoDateSchema });
export type Offer = v.InferOutput<typeof offerSchema>;

/** `receivedDate` is the first day on which the answer could be collected. */
export const answerSchema = v.variant('kind', [
  v.object({
    kind: v.literal('accepted'),
    receivedDate: isoDateSchema,
    /** The rent that the landlord confirmed. If absent, the requested rent applies. */
    offer: v.optional(offerSchema),
  }),
  v.object({
    kind: v.literal('partial'),
    receivedDate: isoDateSchema,
    offer: v.nullable(offerSchema),
    isOfferAccepted: v.boolean(),
    reason: v.picklist(refusalReasons),
  }),
  v.object({
    kind: v.literal('refused'),
    receivedDate: isoDateSchema,
    reason: v.picklist(refusalReasons),
  }),
]);
export type Answer = v.InferOutput<typeof answerSchema>;
