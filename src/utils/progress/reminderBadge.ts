import type { IsoDate } from '../dates/isoDate';
import { getDueReminder } from '../reminders/caseReminders';
import type { CaseSummary } from './caseSummary';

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
