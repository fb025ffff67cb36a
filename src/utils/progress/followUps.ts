import type { CaseDeadlines } from '../case/caseDeadlines';
import { findActiveLetter, getRequestTerms, isQueuedLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { RESPONSE_DAY_COUNT } from '../dates/deadlines';
import { countDays, type IsoDate } from '../dates/isoDate';
import { calculateReminderFinalDate } from '../letters/reminderFinalDate';
import { getCaseStatus, type CaseStatus } from './caseStatus';

export const followUpKinds = ['reminder', 'docRequest', 'conciliation'] as const;
export type FollowUpKind = (typeof followUpKinds)[number];

export type FollowUpObstacle = 'answered' | 'tooLate' | 'queued' | 'filed' | 'notOpen';

/** With no more days than this until the filing deadline, another letter is not worth the wait. */
const FILING_PRIORITY_DAY_COUNT = 14;

const openStatuses: CaseStatus[] = [
  'handedOver',
  'awaitingResponse',
  'returnedNotCollected',
  'returnedUnknown',
  'noAnswer',
  'partial',
  'refused',
];
const filedStatuses: CaseStatus[] = [
  'filingQueued',
  'filed',
  'hearingScheduled',
  'awaitingOutcome',
];

export interface FollowUpContext {
  rentCase: RentCase;
  deadlines: CaseDeadlines;
  today: IsoDate;
}

/** Returns why `kind` cannot be started today, or null if it can. */
export function findFollowUpObstacle(
  kind: FollowUpKind,
  { rentCase, deadlines, today }: FollowUpContext,
): FollowUpObstacle | null {
  const status = getCaseStatus(rentCase, today);
  if (filedStatuses.includes(status)) return 'filed';
  if (status === 'filingLate') return kind === 'conciliation' ? null : 'tooLate';
  if (!openStatuses.includes(status)) return 'notOpen';

  const previousLetter = findActiveLetter(rentCase, kind);
  if (previousLetter && isQueuedLetter(previousLetter)) return 'queued';
  if (kind !== 'reminder') return null;
  if (rentCase.answer) return 'answered';
  return calculateReminderFinalDate(deadlines, today) ? null : 'tooLate';
}

/** Returns the last date that the newest reminder gave the landlord, until it has passed. */
export function findRunningReminderDate({
  rentCase,
  deadlines,
  today,
}: FollowUpContext): IsoDate | null {
  const reminder = findActiveLetter(rentCase, 'reminder');
  if (!reminder || reminder.order.mailingStatus === 'returned') return null;
  const finalDate = calculateReminderFinalDate(deadlines, reminder.letterDate);
  return finalDate && today <= finalDate ? finalDate : null;
}

function selectAfterSilence(context: FollowUpContext): FollowUpKind | null {
  const { rentCase, deadlines, today } = context;
  if (countDays(deadlines.sentDate, today) < RESPONSE_DAY_COUNT) return null;
  if (!findActiveLetter(rentCase, 'reminder')) return 'reminder';
  return findRunningReminderDate(context) ? null : 'conciliation';
}

function selectFollowUp(context: FollowUpContext): FollowUpKind | null {
  const { rentCase, deadlines, today } = context;
  const isFilingUrgent = countDays(today, deadlines.filingDeadline) <= FILING_PRIORITY_DAY_COUNT;
  if (isFilingUrgent && today >= deadlines.firstFilingDate) return 'conciliation';
  if (!rentCase.answer) return selectAfterSilence(context);
  return findActiveLetter(rentCase, 'docRequest') ? 'conciliation' : 'docRequest';
}

/** Returns null while waiting is the best step, or if no follow-up is possible. */
export function recommendFollowUp(context: FollowUpContext): FollowUpKind | null {
  const kind = selectFollowUp(context);
  return kind && !findFollowUpObstacle(kind, context) ? kind : null;
}

/** Returns all kinds for the picker: the recommended one first, the unavailable ones last. */
export function listFollowUps(context: FollowUpContext) {
  const recommendedKind = recommendFollowUp(context);
  return followUpKinds
    .map((kind) => ({
      kind,
      isRecommended: kind === recommendedKind,
      isDisabled: findFollowUpObstacle(kind, context) !== null,
    }))
    .sort(
      (first, second) =>
        Number(second.isRecommended) - Number(first.isRecommended) ||
        Number(first.isDisabled) - Number(second.isDisabled),
    );
}

/** False for a self-sent case until the wizard has its lease, parties and every signature. */
export function hasFollowUpDetails(rentCase: RentCase): boolean {
  return getRequestTerms(rentCase)?.signatures.every(Boolean) ?? false;
}
