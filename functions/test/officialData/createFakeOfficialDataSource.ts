import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import type { OfficialDataSource } from '../../src/services/officialData/OfficialDataSource';

/** An in-memory source. A row without an average rate gets one that rounds to its rate. */
export function createFakeOfficialDataSource({
  rows = officialDataFixture.rateHistory,
  currentRate = rows.at(-1)?.rateBasisPoints ?? null,
  cpiSeries = officialDataFixture.cpiSeries,
}): OfficialDataSource {
  return {
    fetchRateTable: async () =>
      rows.map((row) => ({ averageRateBasisPoints: row.rateBasisPoints, ...row })),
    async fetchCurrentRateBasisPoints() {
      if (currentRate === null) throw new Error('The second page is unavailable');
      return currentRate;
    },
    fetchCpiSeries: async () => cpiSeries,
  };
}
