import type { RentCase } from '../case/caseSchema';
import { calculateCaseClaim } from '../claim/calculateCaseClaim';
import { addDaysToDate, type IsoDate } from '../dates/isoDate';
import { getZurichDate, getZurichInstant } from '../dates/zurichTime';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getCaseStatus, type CaseStatus } from '../progress/caseStatus';
import { getCaseReminders, type Reminder } from './caseReminders';

/** In Zurich, wherever the phone is, because the deadlines end at Swiss post offices. */
const REMINDER_HOUR = 9;
/** iOS keeps at most this many pending notifications per app. */
const MAX_SCHEDULED_COUNT = 64;
const SEND_BY_LEAD_DAY_COUNT = 3;

const unsentStatuses: CaseStatus[] = ['draft', 'failed', 'cancelled'];

export interface PlannedReminder extends Reminder {
  caseId: string;
  fireAt: Date;
}

function getSendByReminders(
  rentCase: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): Reminder[] {
  if (!unsentStatuses.includes(getCaseStatus(rentCase, today))) return [];
  const result = calculateCaseClaim(rentCase, officialData, today);
  if (result?.kind !== 'claim') return [];
  const { sendByDate } = result;
  const leadDate = addDaysToDate(sendByDate, -SEND_BY_LEAD_DAY_COUNT);
  const isLateDraft = getZurichDate(new Date(rentCase.createdAt)) >= leadDate;
  const date = isLateDraft ? sendByDate : leadDate;
  return [{ kind: 'sendBy', date, targetDate: sendByDate, isProvisional: false }];
}

/** Returns the next reminders after `now`, earliest first. A later launch plans those left out. */
export function planReminders(
  cases: readonly RentCase[],
  officialData: OfficialData,
  now: Date,
): PlannedReminder[] {
  const today = getZurichDate(now);
  const replacedCaseIds = new Set(cases.map(({ previousCaseId }) => previousCaseId));
  return cases
    .flatMap((rentCase) => {
      const reminders = replacedCaseIds.has(rentCase.id)
        ? getCaseReminders(rentCase)
        : [...getSendByReminders(rentCase, officialData, today), ...getCaseReminders(rentCase)];
      return reminders.map((reminder) => ({
        ...reminder,
        caseId: rentCase.id,
        fireAt: getZurichInstant(reminder.date, REMINDER_HOUR),
      }));
    })
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}
