import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';
import { getDueReminder } from '../reminders/caseReminders';
import type { CaseSummary } from './caseSummary';
import { hasFollowUpDetails } from './followUps';

/** Returns the reminder that is due, unless the status already says the same. */
export function getReminderBadge({ rentCase, status }: CaseSummary, today: IsoDate) {
  const kind = getDueReminder(rentCase, today)?.kind;
  switch (kind) {
    case 'answerQuestion':
    case 'noAnswer':
      return status === 'noAnswer' ? null : kind;
    case 'filing':
    case 'lastFilingDay':
      return 'deadline';
    default:
      return null;
  }
}

/** A self-sent case may be entered long after day 14, so it is asked until it is completed. */
export function isAnswerQuestionDue(rentCase: RentCase, today: IsoDate): boolean {
  const kind = getDueReminder(rentCase, today)?.kind;
  if (!kind || kind === 'hearing' || rentCase.answer) return false;
  return kind === 'answerQuestion' || !hasFollowUpDetails(rentCase);
}
