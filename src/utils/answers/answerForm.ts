import * as v from 'valibot';
import { refusalReasons, type Answer, type Offer, type RefusalReason } from '../case/answerSchema';
import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';
import { getRequestedRent } from '../progress/agreedRent';
import {
  createOfferEntries,
  getOfferFormValues,
  type OfferFormError,
  type OfferFormValues,
  type OfferLimits,
} from './offerForm';

export type AnswerFormError =
  | OfferFormError
  | 'kindMissing'
  | 'receivedDateMissing'
  | 'receivedBeforeRequest'
  | 'receivedInFuture'
  | 'rentAboveRequest'
  | 'startAfterRequest';

export interface AnswerFormValues extends OfferFormValues {
  kind: Answer['kind'] | 'extension' | null;
  /** Has no default, because a date that is too late would move the filing deadline. */
  receivedDate: IsoDate | null;
  reason: RefusalReason;
}

interface AnswerLimits extends OfferLimits {
  today: IsoDate;
  /** Null for a self-sent request, whose figures may differ from the calculated claim. */
  requestedRent: Offer | null;
}

export function getAnswerFormValues(rentCase: RentCase): AnswerFormValues {
  const { answer } = rentCase;
  const confirmedRent = answer?.kind === 'accepted' ? answer.offer : undefined;
  return {
    kind: answer?.kind ?? null,
    receivedDate: answer?.receivedDate ?? null,
    reason: answer && answer.kind !== 'accepted' ? answer.reason : 'none',
    ...getOfferFormValues(confirmedRent ?? getRequestedRent(rentCase)),
  };
}

/** Less than the request is a partial answer, which must keep the filing deadline running. */
function createAcceptanceEntries({ requestedRent, ...limits }: AnswerLimits) {
  const { newRent, startDate } = createOfferEntries(limits);
  return {
    newRent: v.pipe(
      newRent,
      v.check((cents) => !requestedRent || cents <= requestedRent.newRentCents, 'rentAboveRequest'),
    ),
    startDate: v.pipe(
      startDate,
      v.check((date) => !requestedRent || date <= requestedRent.startDate, 'startAfterRequest'),
    ),
  };
}

export function createAnswerFormSchema(limits: AnswerLimits) {
  const receivedDate = v.pipe(
    v.nullable(v.string()),
    v.string('receivedDateMissing'),
    v.minValue(limits.sentDate, 'receivedBeforeRequest'),
    v.maxValue(limits.today, 'receivedInFuture'),
  );
  const reason = v.picklist(refusalReasons);
  const submissionSchema = v.variant(
    'kind',
    [
      v.object({ kind: v.literal('accepted'), receivedDate, ...createAcceptanceEntries(limits) }),
      v.object({ kind: v.literal('partial'), receivedDate, reason }),
      v.object({ kind: v.literal('refused'), receivedDate, reason }),
      v.object({ kind: v.literal('extension'), receivedDate }),
    ],
    'kindMissing',
  );
  // The form holds the fields of all variants, and only those of the chosen one are validated.
  return v.pipe(
    v.custom<AnswerFormValues>(() => true),
    v.transform((values): unknown => values),
    submissionSchema,
  );
}

export type AnswerSubmission = v.InferOutput<ReturnType<typeof createAnswerFormSchema>>;
