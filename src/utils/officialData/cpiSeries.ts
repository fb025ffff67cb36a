import { addDaysToDate, addMonthsToMonth, type IsoDate, type YearMonth } from '../dates/isoDate';
import type { CpiSeries } from './officialDataSchema';

/** BFS has no fixed release day. It usually publishes a month by the 5th of the next one. */
const CPI_DUE_DAY = '05';
const CPI_GRACE_DAY_COUNT = 14;

/** Returns the newest month that has a published value on any index base. */
export function getNewestCpiMonth(cpiSeries: CpiSeries): YearMonth {
  return Object.values(cpiSeries)
    .flatMap((values) => Object.keys(values))
    .reduce((newestMonth, month) => (month > newestMonth ? month : newestMonth));
}

/** True once the month after the newest one in `cpiSeries` is two weeks overdue. */
export function isCpiOverdue(cpiSeries: CpiSeries, today: IsoDate): boolean {
  const dueDate = `${addMonthsToMonth(getNewestCpiMonth(cpiSeries), 2)}-${CPI_DUE_DAY}`;
  return today >= addDaysToDate(dueDate, CPI_GRACE_DAY_COUNT);
}
