import * as v from 'valibot';
import { namedAddressSchema } from '../address/addressSchema';
import { isoDateSchema } from '../dates/isoDate';
import { letterLanguages } from '../language';
import { offerSchema } from './answerSchema';
import { signatureSchema } from './signatureSchema';

const photoGroups = ['lease', 'rentNotice', 'ownRequest', 'answer'] as const;
export type PhotoGroup = (typeof photoGroups)[number];

const photoSchema = v.object({
  /** Names the image and its thumbnail in the case's encrypted directory. */
  id: v.string(),
  group: v.picklist(photoGroups),
  /** Clockwise, in steps of 90. It is applied when drawing, so turning never costs quality. */
  rotationDegrees: v.number(),
});
export type Photo = v.InferOutput<typeof photoSchema>;

const selectedAuthoritySchema = v.object({
  id: v.string(),
  canton: v.string(),
  /** The directory's address, or the tenant's correction. */
  address: namedAddressSchema,
  language: v.picklist(letterLanguages),
  /** False while the directory flags the address and the tenant has not checked it. */
  isAddressConfirmed: v.boolean(),
});
export type SelectedAuthority = v.InferOutput<typeof selectedAuthoritySchema>;

const outcomeSchema = v.variant('kind', [
  v.object({ kind: v.literal('agreement'), date: isoDateSchema, offer: offerSchema }),
  v.object({ kind: v.picklist(['noAgreement', 'withdrawn']), date: isoDateSchema }),
]);
export type Outcome = v.InferOutput<typeof outcomeSchema>;

/** Each field defaults to "not entered". */
export const conciliationSchema = v.object({
  /** Null until the tenant chooses or confirms one. A sole candidate applies without that. */
  authority: v.nullish(selectedAuthoritySchema, null),
  /** Takes the place of the request's landlord, which is null if only a manager was known. */
  landlord: v.nullish(namedAddressSchema, null),
  phoneNumber: v.nullish(v.string(), null),
  /** `tenantIndex` points into `tenantNames`, or is null for someone who is not listed there. */
  nonSigningTenant: v.nullish(
    v.object({ tenantIndex: v.nullable(v.number()), address: namedAddressSchema }),
    null,
  ),
  /** In page order within each group. */
  photos: v.optional(v.array(photoSchema), () => []),
  /** One entry per claimant. They apply only while the filing still reads as `signedText`. */
  signing: v.nullish(
    v.object({ signedText: v.string(), signatures: v.array(v.nullable(signatureSchema)) }),
    null,
  ),
  /** The day on which the tenant posted a printed filing. */
  postedDate: v.nullish(isoDateSchema, null),
  hearingDate: v.nullish(isoDateSchema, null),
  outcome: v.nullish(outcomeSchema, null),
});
export type Conciliation = v.InferOutput<typeof conciliationSchema>;

export function createEmptyConciliation(): Conciliation {
  return v.parse(conciliationSchema, {});
}
