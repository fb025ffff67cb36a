import type { LetterContent } from './LetterContent';
import type { LetterContext } from './letterContext';
import {
  buildCalculationTable,
  buildLetterFrame,
  createEmphasizedParagraph,
  createParagraph,
  describeCostAllowance,
} from './letterParts';

/** The request for a lower rent (OR 270a para. 2). */
export function buildRequestLetter(context: LetterContext): LetterContent {
  const { common, request } = context.wording;
  const body = [
    createParagraph(common.salutation),
    createParagraph(common.rateChange, request.legalBasis),
    buildCalculationTable(context),
    createEmphasizedParagraph(request.demand),
    createParagraph(describeCostAllowance(context), request.answer),
  ];
  return { ...buildLetterFrame(context), kind: 'request', subject: request.subject, pages: [body] };
}
