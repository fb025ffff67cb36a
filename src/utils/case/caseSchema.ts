import * as v from 'valibot';
import { isoDateSchema } from '../dates/isoDate';
import { answerSchema } from './answerSchema';
import { conciliationSchema } from './conciliationSchema';
import { leaseSchema } from './leaseSchema';
import { letterSchema } from './letterSchema';
import { partiesSchema } from './partiesSchema';
import { signedTermsSchema } from './signatureSchema';

const CASE_SCHEMA_VERSION = 1;

/** The stored facts of a case. Status, deadlines, timeline and reminders are derived from them. */
export const caseSchema = v.object({
  schemaVersion: v.literal(CASE_SCHEMA_VERSION),
  id: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The case from which this one was prefilled for a new request. */
  previousCaseId: v.nullable(v.string()),
  /** Field values as typed and not yet submitted, by form name. */
  formDrafts: v.record(v.string(), v.record(v.string(), v.unknown())),
  lease: v.nullable(leaseSchema),
  parties: v.nullable(partiesSchema),
  /** The signatures collected in the wizard. A frozen request keeps its own copy. */
  signedTerms: v.nullable(signedTermsSchema),
  /** All frozen letter versions, oldest first. */
  letters: v.array(letterSchema),
  /** Set when the tenant posted the request without Senkli. */
  selfSentRequest: v.nullable(
    v.object({
      sentDate: isoDateSchema,
      isRegistered: v.boolean(),
      deliveredDate: v.nullable(isoDateSchema),
    }),
  ),
  /** The day on which the landlord asked for more time. It changes no deadline. */
  extensionRequestDate: v.nullable(isoDateSchema),
  answer: v.nullable(answerSchema),
  conciliation: v.nullable(conciliationSchema),
  closedDate: v.nullable(isoDateSchema),
});
export type RentCase = v.InferOutput<typeof caseSchema>;

export function createEmptyCase(id: string, now: Date): RentCase {
  return {
    schemaVersion: CASE_SCHEMA_VERSION,
    id,
    createdAt: now.toISOString(),
    previousCaseId: null,
    formDrafts: {},
    lease: null,
    parties: null,
    signedTerms: null,
    letters: [],
    selfSentRequest: null,
    extensionRequestDate: null,
    answer: null,
    conciliation: null,
    closedDate: null,
  };
}
