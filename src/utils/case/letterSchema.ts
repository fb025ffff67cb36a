import * as v from 'valibot';
import { namedAddressSchema } from '../address/addressSchema';
import { orderSchema } from '../api/orderSchema';
import { isoDateSchema } from '../dates/isoDate';
import { letterKinds } from '../prices';
import { signedTermsSchema } from './signatureSchema';

/** One version of a letter, frozen when the tenant tapped Pay & Send. */
export const letterSchema = v.object({
  /** Shared by all versions of a letter. The server keeps one payable order per `letterId`. */
  letterId: v.string(),
  /** Unique to this version. */
  idempotencyKey: v.string(),
  kind: v.picklist(letterKinds),
  letterDate: isoDateSchema,
  isRegistered: v.boolean(),
  /** SHA-256 of the content from which the PDF was rendered. */
  contentDigest: v.string(),
  /** The name of the PDF in the case's encrypted directory. */
  pdfFileName: v.string(),
  recipientAddress: namedAddressSchema,
  senderAddress: namedAddressSchema,
  /** What a request claims and who signed it. Null for the other kinds. */
  signedTerms: v.nullable(signedTermsSchema),
  /** The newest state received from the server, or null before `startPayment` has answered. */
  order: v.nullable(orderSchema),
});
export type Letter = v.InferOutput<typeof letterSchema>;
