import { getCaseDeadlines } from '../case/caseDeadlines';
import type { RentCase } from '../case/caseSchema';
import { formatDate } from '../format/formatDates';
import type { LetterContent } from './LetterContent';
import type { LetterContext } from './letterContext';
import {
  buildLetterFrame,
  createEmphasizedParagraph,
  createParagraph,
  describeRequest,
} from './letterParts';
import { calculateReminderFinalDate } from './reminderFinalDate';

/** Throws if `calculateReminderFinalDate` gives no date for `context.letterDate`. */
export function buildReminderLetter(rentCase: RentCase, context: LetterContext): LetterContent {
  const { letterDate, language } = context;
  const { common, reminder } = context.wording;
  const deadlines = getCaseDeadlines(rentCase);
  const finalDate = deadlines && calculateReminderFinalDate(deadlines, letterDate);
  if (!deadlines || !finalDate) {
    throw new RangeError(`Case ${rentCase.id} allows no reminder on letterDate ${letterDate}`);
  }

  const body = [
    createParagraph(common.salutation),
    createParagraph(describeRequest(rentCase, context), common.claimSummary),
    createParagraph(
      letterDate > deadlines.responseDeadline
        ? reminder.overdue
        : reminder.notYetAnswered(formatDate(deadlines.responseDeadline, language)),
    ),
    createEmphasizedParagraph(reminder.finalDate(formatDate(finalDate, language))),
    createParagraph(reminder.conciliationNotice),
  ];
  return {
    ...buildLetterFrame(context),
    kind: 'reminder',
    subject: reminder.subject,
    pages: [body],
  };
}
