import type { OfficialData } from '../utils/officialData/officialDataSchema';
import cpi from './cpiSeries.json';
import rates from './referenceRates.json';

/** The official figures at build time, so that the first launch works offline. */
export const bundledOfficialData: OfficialData = {
  rateHistory: rates.history,
  rateCheckedDate: rates.checkedDate,
  cpiSeries: cpi.series,
};
