import type { Lease } from '../case/leaseSchema';
import {
  addMonthsToDate,
  addMonthsToMonth,
  toYearMonth,
  type IsoDate,
  type YearMonth,
} from '../dates/isoDate';
import { costPractice, legalParameters } from '../law/legalParameters';
import { getNewestCpiMonth } from '../officialData/cpiSeries';
import type { CpiSeries, RateRow } from '../officialData/officialDataSchema';
import { findRateOnDate } from '../officialData/rateHistory';
import { allMonths } from './effectiveDate';

/** The longest time from the announcement of a rent change to its effect. */
export const MAX_ANNOUNCEMENT_MONTH_COUNT = 16;
/** Cantonal mortgage rates, which leases before September 2008 name, peaked at this value. */
const MAX_BASE_RATE_BASIS_POINTS = 700;

/** A landlord may have left inflation unadjusted for years before the last rent change. */
const MAX_CPI_LAG_YEAR_COUNT = 10;
const FIRST_CPI_MONTH = '1966-09';

/** The values that a lease has until the tenant edits them on the result. */
export const defaultLeaseTerms = {
  costPercentPerYear: costPractice.defaultPercentPerYear,
  isCostRateConfirmed: false,
  noticeMonthCount: legalParameters.minNoticeMonthCount.value,
  terminationMonths: allMonths,
  areTerminationDatesConfirmed: false,
  chosenEffectiveDate: null,
} satisfies Partial<Lease>;

/** Returns the date from which the base rate and the base CPI month are prefilled. */
export function getPrefillDate({
  lastAdjustmentDate,
  noticeDate,
}: Pick<Lease, 'lastAdjustmentDate' | 'noticeDate'>): IsoDate {
  return noticeDate ?? lastAdjustmentDate;
}

/** Returns the other rates in force in the 16 months before `prefillDate`, newest first. */
export function findAlternativeRates(
  rateHistory: readonly RateRow[],
  prefillDate: IsoDate,
): number[] {
  const startDate = addMonthsToDate(prefillDate, -MAX_ANNOUNCEMENT_MONTH_COUNT);
  const prefilledRate = findRateOnDate(rateHistory, prefillDate);
  const rates = rateHistory
    .filter((row, index) => {
      const nextRow = rateHistory[index + 1];
      return row.validFrom <= prefillDate && (!nextRow || nextRow.validFrom > startDate);
    })
    .map((row) => row.rateBasisPoints)
    .reverse();
  return [...new Set(rates)].filter((rate) => rate !== prefilledRate);
}

/** Returns the month before `prefillDate`, capped at the newest published month. */
export function prefillCpiMonth(cpiSeries: CpiSeries, prefillDate: IsoDate): YearMonth {
  const previousMonth = addMonthsToMonth(toYearMonth(prefillDate), -1);
  const newestMonth = getNewestCpiMonth(cpiSeries);
  return previousMonth < newestMonth ? previousMonth : newestMonth;
}

/** Returns every quarter point from the lowest published rate up to 7 %. */
export function listBaseRates(rateHistory: readonly RateRow[]): number[] {
  const step = legalParameters.rateStepBasisPoints.value;
  const lowestRate = Math.min(...rateHistory.map((row) => row.rateBasisPoints));
  const rateCount = (MAX_BASE_RATE_BASIS_POINTS - lowestRate) / step + 1;
  return Array.from({ length: rateCount }, (_, index) => lowestRate + index * step);
}

/** Returns the months to pick the base CPI month from, newest first. They include `selectedMonth`. */
export function listBaseCpiMonths(
  prefillDate: IsoDate,
  today: IsoDate,
  selectedMonth: YearMonth | null,
): YearMonth[] {
  const firstYear = Math.min(
    parseInt(prefillDate) - MAX_CPI_LAG_YEAR_COUNT,
    parseInt(selectedMonth ?? today),
  );
  const years = Array.from(
    { length: parseInt(today) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
  return years
    .flatMap((year) => allMonths.map((month) => `${year}-${String(month).padStart(2, '0')}`))
    .filter((month) => month >= FIRST_CPI_MONTH && month <= toYearMonth(today))
    .reverse();
}
