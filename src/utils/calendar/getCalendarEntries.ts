import { getCaseDeadlines, getFilingDate, isCaseSettled } from '../case/caseDeadlines';
import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';

export interface CalendarEntry {
  kind: 'responseDeadline' | 'filingDeadline' | 'hearing';
  date: IsoDate;
  /** Why the date can still change. A calendar does not follow such a change. */
  caveat: 'provisional' | 'earlierIfAnswered' | null;
}

function getAllEntries(rentCase: RentCase): CalendarEntry[] {
  if (isCaseSettled(rentCase)) return [];
  const hearingDate = rentCase.conciliation?.hearingDate;
  if (hearingDate) return [{ kind: 'hearing', date: hearingDate, caveat: null }];
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || getFilingDate(rentCase)) return [];

  const { responseDeadline, isResponseDeadlineProvisional, filingDeadline } = deadlines;
  if (rentCase.answer) return [{ kind: 'filingDeadline', date: filingDeadline, caveat: null }];
  const caveat = isResponseDeadlineProvisional ? 'provisional' : null;
  return [
    { kind: 'responseDeadline', date: responseDeadline, caveat },
    { kind: 'filingDeadline', date: filingDeadline, caveat: 'earlierIfAnswered' },
  ];
}

/** Returns the dates of a case that still apply, from `today` on. */
export function getCalendarEntries(rentCase: RentCase, today: IsoDate): CalendarEntry[] {
  return getAllEntries(rentCase).filter(({ date }) => date >= today);
}
