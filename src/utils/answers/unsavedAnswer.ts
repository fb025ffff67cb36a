import * as v from 'valibot';
import { getCaseDeadlines, getOpenFilingDeadline } from '../case/caseDeadlines';
import type { RentCase } from '../case/caseSchema';
import { calculateFilingDeadline } from '../dates/deadlines';
import type { IsoDate } from '../dates/isoDate';

/** The key of the answer form in `RentCase.formDrafts`. */
export const ANSWER_FORM_NAME = 'answer';

const refusalDraftSchema = v.object({
  kind: v.picklist(['partial', 'refused']),
  receivedDate: v.string(),
});

/** Returns the earlier filing deadline that an entered but unsaved answer would set, if any. */
export function findUnsavedFilingDeadline(rentCase: RentCase): IsoDate | null {
  const draft = rentCase.formDrafts[ANSWER_FORM_NAME];
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || !getOpenFilingDeadline(rentCase) || !v.is(refusalDraftSchema, draft)) {
    return null;
  }
  const { sentDate, filingDeadline } = deadlines;
  const deadline = calculateFilingDeadline({ sentDate, answerReceivedDate: draft.receivedDate });
  return deadline < filingDeadline ? deadline : null;
}

export function discardAnswerDraft(rentCase: RentCase): RentCase {
  const formDrafts = { ...rentCase.formDrafts };
  delete formDrafts[ANSWER_FORM_NAME];
  return { ...rentCase, formDrafts };
}
