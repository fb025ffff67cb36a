import {
  calculateDeadlines,
  getCaseDeadlines,
  getFilingDate,
  isCaseSettled,
  type CaseDeadlines,
} from '../case/caseDeadlines';
import { findPendingLetter, isActiveLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { addDaysToDate, type IsoDate } from '../dates/isoDate';

/** Days after handover. They apply until an answer is recorded. */
const ANSWER_QUESTION_DAY = 14;
const NO_ANSWER_DAY = 30;
const FILING_LEAD_DAY_COUNTS = [14, 7, 2];
const HEARING_LEAD_DAY_COUNT = 1;

type ReminderKind =
  'sendBy' | 'answerQuestion' | 'noAnswer' | 'filing' | 'lastFilingDay' | 'hearing';

export interface Reminder {
  kind: ReminderKind;
  date: IsoDate;
  /** The deadline or appointment that the reminder is about. */
  targetDate: IsoDate;
  /** True until the request is known to have reached the post. */
  isProvisional: boolean;
}

/** The app may never run again after a payment page opens, so a pending request counts as sent. */
function getReminderDeadlines(rentCase: RentCase): CaseDeadlines | null {
  const deadlines = getCaseDeadlines(rentCase);
  const pendingLetter = findPendingLetter(rentCase, 'request');
  if (deadlines || !pendingLetter) return deadlines;
  const { letterDate: sentDate, isRegistered } = pendingLetter;
  const dispatch = { sentDate, deliveredDate: null, isRegistered, isSentDateProvisional: true };
  return calculateDeadlines(dispatch, null);
}

function getRequestReminders(deadlines: CaseDeadlines, hasAnswer: boolean): Reminder[] {
  const { sentDate, responseDeadline, filingDeadline, isSentDateProvisional } = deadlines;
  function createReminder(kind: ReminderKind, date: IsoDate, targetDate: IsoDate): Reminder {
    return { kind, date, targetDate, isProvisional: isSentDateProvisional };
  }

  const filingReminders = FILING_LEAD_DAY_COUNTS.map((dayCount) =>
    createReminder('filing', addDaysToDate(filingDeadline, -dayCount), filingDeadline),
  );
  if (hasAnswer) return filingReminders;
  // Without an answer the filing deadline is day 60, so these fall on days 14, 30, 46, 53, 58, 60.
  return [
    createReminder(
      'answerQuestion',
      addDaysToDate(sentDate, ANSWER_QUESTION_DAY),
      responseDeadline,
    ),
    createReminder('noAnswer', addDaysToDate(sentDate, NO_ANSWER_DAY), responseDeadline),
    ...filingReminders,
    createReminder('lastFilingDay', filingDeadline, filingDeadline),
  ];
}

/** Returns the past and future reminders of a sent request: in date order, at most one a day. */
export function getCaseReminders(rentCase: RentCase): Reminder[] {
  if (isCaseSettled(rentCase)) return [];
  const hearingDate = rentCase.conciliation?.hearingDate;
  if (hearingDate) {
    const date = addDaysToDate(hearingDate, -HEARING_LEAD_DAY_COUNT);
    return [{ kind: 'hearing', date, targetDate: hearingDate, isProvisional: false }];
  }
  const deadlines = getReminderDeadlines(rentCase);
  if (!deadlines || getFilingDate(rentCase)) return [];
  return getRequestReminders(deadlines, rentCase.answer !== null);
}

function isReminderOpen(reminder: Reminder, rentCase: RentCase, today: IsoDate): boolean {
  if (reminder.kind !== 'answerQuestion' && reminder.kind !== 'noAnswer') {
    return today <= reminder.targetDate;
  }
  const followUps = rentCase.letters.filter(isActiveLetter);
  return !followUps.some(({ letterDate }) => letterDate >= reminder.date);
}

/** Returns the latest reminder up to `today` that still asks for action, with or without a push. */
export function getDueReminder(rentCase: RentCase, today: IsoDate): Reminder | null {
  const reminder = getCaseReminders(rentCase)
    .filter(({ date, isProvisional }) => date <= today && !isProvisional)
    .at(-1);
  return reminder && isReminderOpen(reminder, rentCase, today) ? reminder : null;
}
