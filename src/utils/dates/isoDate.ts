import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar date as `YYYY-MM-DD`. String comparison orders it chronologically. */
export type IsoDate = string;
/** A calendar month as `YYYY-MM`. String comparison orders it chronologically. */
export type YearMonth = string;

export const isoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date)), 'The date does not exist in the calendar'),
);
export const yearMonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));

/** Returns the device-local calendar date of `date`. For an instant, use `getZurichDate`. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function toYearMonth(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseISO(date), monthCount));
}

export function addMonthsToMonth(month: YearMonth, monthCount: number): YearMonth {
  return toYearMonth(addMonthsToDate(getFirstDayOfMonth(month), monthCount));
}

export function getFirstDayOfMonth(month: YearMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDayOfMonth(month: YearMonth): IsoDate {
  return toIsoDate(lastDayOfMonth(parseISO(month)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDays(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Negative when `endMonth` is before `startMonth`. */
export function countMonths(startMonth: YearMonth, endMonth: YearMonth): number {
  return differenceInCalendarMonths(parseISO(endMonth), parseISO(startMonth));
}

export function getEarlierDate(firstDate: IsoDate, secondDate: IsoDate): IsoDate {
  return firstDate <= secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: IsoDate, secondDate: IsoDate): IsoDate {
  return firstDate >= secondDate ? firstDate : secondDate;
}
