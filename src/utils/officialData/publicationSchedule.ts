import {
  addDaysToDate,
  addMonthsToMonth,
  countMonths,
  getFirstDayOfMonth,
  toYearMonth,
  type IsoDate,
} from '../dates/isoDate';
import { addWorkingDays } from '../dates/workingDays';
import { getZurichInstant } from '../dates/zurichTime';
import type { RateRow } from './officialDataSchema';
import { getNewestRow } from './rateHistory';

const FIRST_PUBLICATION_MONTH = '2008-09';
const MONTHS_PER_QUARTER = 3;
/** BWO publishes at about 08:00 Zurich time. */
const PUBLICATION_HOUR = 8;
const STALE_HOUR = 9;

/** Counts the quarters, which start in March, June, September and December, since the first row. */
export function getQuarterIndex(row: RateRow): number {
  const monthCount = countMonths(FIRST_PUBLICATION_MONTH, toYearMonth(row.validFrom));
  return Math.floor(monthCount / MONTHS_PER_QUARTER);
}

/**
 * Returns the first working day of the quarter after the newest row. The date lies in the past
 * when `rateHistory` lacks a row that BWO has already published.
 */
export function getNextPublicationDate(rateHistory: readonly RateRow[]): IsoDate {
  const monthCount = (getQuarterIndex(getNewestRow(rateHistory)) + 1) * MONTHS_PER_QUARTER;
  const firstDay = getFirstDayOfMonth(addMonthsToMonth(FIRST_PUBLICATION_MONTH, monthCount));
  return addWorkingDays(addDaysToDate(firstDay, -1), 1);
}

/** True from 08:00 Zurich time on a publication day until `rateHistory` has that day's row. */
export function isPublicationDue(rateHistory: readonly RateRow[], now: Date): boolean {
  return now >= getZurichInstant(getNextPublicationDate(rateHistory), PUBLICATION_HOUR);
}

/** True from 09:00 Zurich time on a publication day until `rateHistory` has that day's row. */
export function isRateStale(rateHistory: readonly RateRow[], now: Date): boolean {
  return now >= getZurichInstant(getNextPublicationDate(rateHistory), STALE_HOUR);
}
