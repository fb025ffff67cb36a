import * as v from 'valibot';
import { claimSchema } from './claimSchema';
import { partiesSchema } from './partiesSchema';

/** A finger signature as SVG path data, cropped to the view box `0 0 width height`. */
export const signatureSchema = v.object({
  path: v.string(),
  width: v.number(),
  height: v.number(),
  signedAt: v.pipe(v.string(), v.isoTimestamp()),
});
export type Signature = v.InferOutput<typeof signatureSchema>;

/** Signatures with the parties and figures for which they were given. */
export const signedTermsSchema = v.object({
  parties: partiesSchema,
  claim: claimSchema,
  /** One entry per `parties.tenantNames` index; null until that tenant has signed. */
  signatures: v.array(v.nullable(signatureSchema)),
});
export type SignedTerms = v.InferOutput<typeof signedTermsSchema>;
