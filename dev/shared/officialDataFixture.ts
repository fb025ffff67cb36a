import cpi from '../../src/data/cpiSeries.json';
import rates from '../../src/data/referenceRates.json';
import type { OfficialData } from '../../src/utils/officialData/officialDataSchema';

const NEWEST_CPI_MONTH = '2026-11';
const CHECKED_DATE = '2027-01-10';

function selectPublishedEntries<Value>(valuesByMonth: Record<string, Value>) {
  return Object.entries(valuesByMonth).filter(([month]) => month <= NEWEST_CPI_MONTH);
}

/**
 * The official figures as known on 2027-01-10. Dev runs and tests use it as their bundled data, so
 * their expected figures hold after a release has updated the real one.
 */
export const officialDataFixture: OfficialData = {
  rateCheckedDate: CHECKED_DATE,
  rateHistory: rates.history.filter((row) => row.validFrom <= CHECKED_DATE),
  cpiSeries: Object.fromEntries(
    selectPublishedEntries<Record<string, number>>(cpi.series).map(([indexBaseMonth, values]) => [
      indexBaseMonth,
      Object.fromEntries(selectPublishedEntries(values)),
    ]),
  ),
};
