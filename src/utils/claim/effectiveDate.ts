import type { Lease } from '../case/leaseSchema';
import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  getFirstDayOfMonth,
  getLaterDate,
  toYearMonth,
  type IsoDate,
} from '../dates/isoDate';
import { addWorkingDays } from '../dates/workingDays';

/** Working days from Pay & Send to receipt: printing, handover and delivery. */
const TRANSIT_WORKING_DAY_COUNT = 3;

export const allMonths = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function calculateExpectedReceiptDate(today: IsoDate): IsoDate {
  return addWorkingDays(today, TRANSIT_WORKING_DAY_COUNT);
}

/** Returns the day after the first termination date whose notice period begins after receipt. */
export function calculateEffectiveDate({
  receiptDate,
  noticeMonthCount,
  terminationMonths,
}: {
  receiptDate: IsoDate;
  noticeMonthCount: number;
  /** Months 1–12 whose last day is a termination date. */
  terminationMonths: readonly number[];
}): IsoDate {
  const earliestMonth = addMonthsToMonth(toYearMonth(receiptDate), noticeMonthCount);
  const earliestMonthNumber = Number(earliestMonth.slice(5));
  if (terminationMonths.length === 0 || !terminationMonths.every((n) => allMonths.includes(n))) {
    throw new RangeError(`terminationMonths must list months from 1 to 12: [${terminationMonths}]`);
  }
  const monthOffsets = terminationMonths.map((month) => (month - earliestMonthNumber + 12) % 12);
  return getFirstDayOfMonth(addMonthsToMonth(earliestMonth, Math.min(...monthOffsets) + 1));
}

/** Returns the last day before the notice period for `effectiveDate` begins. */
export function calculateLastReceiptDate(
  effectiveDate: IsoDate,
  noticeMonthCount: number,
): IsoDate {
  return addDaysToDate(addMonthsToDate(effectiveDate, -noticeMonthCount), -1);
}

/** Returns the day three working days before the last working day up to `lastReceiptDate`. */
export function calculateSendByDate(lastReceiptDate: IsoDate): IsoDate {
  const lastWorkingDate = addWorkingDays(addDaysToDate(lastReceiptDate, 1), -1);
  return addWorkingDays(lastWorkingDate, -TRANSIT_WORKING_DAY_COUNT);
}

/** A term that runs "to 1 April", as leases in Vaud word it, ends with 31 March. */
export function getDayAfterTerm({ firstTerminationDate }: Lease): IsoDate | null {
  if (!firstTerminationDate) return null;
  return firstTerminationDate.endsWith('-01')
    ? firstTerminationDate
    : addDaysToDate(firstTerminationDate, 1);
}

/**
 * Returns the first day from which any lower rent could run: after the notice period, after a
 * minimum or indexed term, and not before the current rent applies.
 */
export function calculateMinEffectiveDate(lease: Lease, receiptDate: IsoDate): IsoDate {
  const noticeStartDate = addDaysToDate(receiptDate, 1);
  const noticeEndDate = addMonthsToDate(noticeStartDate, lease.noticeMonthCount);
  // In a shorter month the addition is clamped, which would leave the period a day short.
  const isClamped = noticeEndDate.slice(8) !== noticeStartDate.slice(8);
  const dayAfterNotice = isClamped ? addDaysToDate(noticeEndDate, 1) : noticeEndDate;
  const rentStartDate = getLaterDate(lease.lastAdjustmentDate, dayAfterNotice);
  return getLaterDate(rentStartDate, getDayAfterTerm(lease) ?? rentStartDate);
}

/** Returns the first day of the lower rent under the lease's term and termination dates. */
export function calculateEarliestEffectiveDate(lease: Lease, receiptDate: IsoDate): IsoDate {
  const minDate = calculateMinEffectiveDate(lease, receiptDate);
  if (minDate === getDayAfterTerm(lease)) return minDate;
  // `minDate` already includes the notice period, so only the termination months remain.
  return calculateEffectiveDate({
    receiptDate: addDaysToDate(minDate, -1),
    noticeMonthCount: 0,
    terminationMonths: lease.terminationMonths,
  });
}

/** Returns the tenant's chosen date while it can still be met, or else the earliest one. */
export function selectEffectiveDate(lease: Lease, receiptDate: IsoDate): IsoDate {
  const { chosenEffectiveDate } = lease;
  return chosenEffectiveDate && chosenEffectiveDate >= calculateMinEffectiveDate(lease, receiptDate)
    ? chosenEffectiveDate
    : calculateEarliestEffectiveDate(lease, receiptDate);
}
