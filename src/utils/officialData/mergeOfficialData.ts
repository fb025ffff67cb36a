import { getNewestCpiMonth } from './cpiSeries';
import type { OfficialData } from './officialDataSchema';
import { getNewestRow } from './rateHistory';

function hasNewerRates(data: OfficialData, otherData: OfficialData): boolean {
  const validFrom = getNewestRow(data.rateHistory).validFrom;
  const otherValidFrom = getNewestRow(otherData.rateHistory).validFrom;
  if (validFrom !== otherValidFrom) return validFrom > otherValidFrom;
  return data.rateCheckedDate > otherData.rateCheckedDate;
}

/**
 * Takes the newer rate table and the newer CPI series, each as a whole. The server's wins a tie,
 * because it carries official corrections.
 */
export function mergeOfficialData(
  bundledData: OfficialData,
  serverData: OfficialData,
): OfficialData {
  const { rateHistory, rateCheckedDate } = hasNewerRates(bundledData, serverData)
    ? bundledData
    : serverData;
  const isBundledCpiNewer =
    getNewestCpiMonth(bundledData.cpiSeries) > getNewestCpiMonth(serverData.cpiSeries);
  const { cpiSeries } = isBundledCpiNewer ? bundledData : serverData;
  return { rateHistory, rateCheckedDate, cpiSeries };
}
