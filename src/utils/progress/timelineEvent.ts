import type { PaidLetter } from '../case/caseLetters';
import type { IsoDate } from '../dates/isoDate';

export type TimelineEventKind =
  | 'created'
  | 'selfSent'
  | 'paid'
  | 'handedOver'
  | 'delivered'
  | 'returned'
  | 'failed'
  | 'cancelled'
  | 'day30Reminder'
  | 'day60Reminder'
  | 'responseDeadline'
  | 'filingDeadline'
  | 'extensionRequested'
  | 'accepted'
  | 'partial'
  | 'refused'
  | 'filingPosted'
  | 'hearing'
  | 'agreement'
  | 'noAgreement'
  | 'withdrawn'
  | 'newRent'
  | 'closed';

export interface TimelineEvent {
  kind: TimelineEventKind;
  date: IsoDate;
  /** `fact` was recorded. `upcoming` is due today or later, and `elapsed` was due before today. */
  state: 'fact' | 'upcoming' | 'elapsed';
  /** The mailed letter to which the event belongs. */
  letter?: PaidLetter;
}

/** Returns one recorded event, or none if `date` is null. */
export function createFact(kind: TimelineEventKind, date: IsoDate | null): TimelineEvent[] {
  return date ? [{ kind, date, state: 'fact' }] : [];
}

/** Returns one event that is due on `date`, or none if `date` is null. */
export function createScheduledEvent(
  kind: TimelineEventKind,
  date: IsoDate | null,
  today: IsoDate,
): TimelineEvent[] {
  return date ? [{ kind, date, state: date < today ? 'elapsed' : 'upcoming' }] : [];
}
