import { addDaysToDate, type IsoDate } from '../dates/isoDate';
import type { RateRow } from './officialDataSchema';

export interface CurrentRate {
  rateBasisPoints: number;
  /** The `validFrom` of the last row that changed the rate. */
  validSince: IsoDate;
  /** The publication date of the newest row, which may only confirm the rate. */
  publishedDate: IsoDate;
}

/** BWO publishes each row on the day before it becomes valid. */
export function getPublicationDate(row: RateRow): IsoDate {
  return addDaysToDate(row.validFrom, -1);
}

export function getNewestRow<Row extends RateRow>(rateHistory: readonly Row[]): Row {
  const newestRow = rateHistory.at(-1);
  if (!newestRow) throw new RangeError('rateHistory must not be empty');
  return newestRow;
}

/** Returns the first row and every row whose rate differs from the one before it. */
export function getRateChanges(rateHistory: readonly RateRow[]): RateRow[] {
  return rateHistory.filter(
    (row, index) => row.rateBasisPoints !== rateHistory[index - 1]?.rateBasisPoints,
  );
}

/** Returns the rate of the newest published row. */
export function getLatestRate(rateHistory: readonly RateRow[]): CurrentRate {
  const newestRow = getNewestRow(rateHistory);
  return {
    rateBasisPoints: newestRow.rateBasisPoints,
    validSince: getNewestRow(getRateChanges(rateHistory)).validFrom,
    publishedDate: getPublicationDate(newestRow),
  };
}

/** Returns the rate in force on `date`, or null before the first federal rate. */
export function findRateOnDate(rateHistory: readonly RateRow[], date: IsoDate): number | null {
  return rateHistory.filter((row) => row.validFrom <= date).at(-1)?.rateBasisPoints ?? null;
}
