import type { RentCase } from '../case/caseSchema';
import { formatDate } from '../format/formatDates';
import type { LetterBlock, LetterContent } from './LetterContent';
import type { LetterContext } from './letterContext';
import { buildLetterFrame, createParagraph, describeRequest } from './letterParts';

/** It asks and asserts no right: VMWG 20 grants documents only in conciliation. */
export function buildDocRequestLetter(rentCase: RentCase, context: LetterContext): LetterContent {
  const { common, docRequest } = context.wording;
  const refusal = rentCase.answer?.kind === 'accepted' ? null : rentCase.answer;
  const { introduction, documents } = docRequest.reasons[refusal?.reason ?? 'none'];

  const body: LetterBlock[] = [
    createParagraph(common.salutation),
    createParagraph(describeRequest(rentCase, context), common.claimSummary),
    refusal
      ? createParagraph(
          docRequest.answered(formatDate(refusal.receivedDate, context.language)),
          introduction,
        )
      : createParagraph(docRequest.unanswered),
    { kind: 'numberedList', items: documents },
    createParagraph(docRequest.reservation),
  ];
  return {
    ...buildLetterFrame(context),
    kind: 'docRequest',
    subject: docRequest.subject,
    pages: [body],
  };
}
