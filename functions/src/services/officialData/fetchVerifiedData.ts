import type { IsoDate } from '../../../../src/utils/dates/isoDate';
import type { CpiSeries, RateRow } from '../../../../src/utils/officialData/officialDataSchema';
import { getNewestRow } from '../../../../src/utils/officialData/rateHistory';
import { findCpiAnomalies, findCpiDefects, findCpiRevisions } from './cpiChecks';
import type { OfficialDataSource } from './OfficialDataSource';
import { findAverageRateMismatches, findRateDefects, findRateRevisions } from './rateChecks';
import { assertNoProblems, UnsoundDataError } from './UnsoundDataError';

interface VerifiedData<Table> {
  table: Table;
  /** Departures from the known data that a genuine table can have. Only an operator accepts them. */
  deviations: string[];
}

/** A changed rate needs the second page's agreement. A confirming row needs only no objection. */
async function verifyWithSecondPage(source: OfficialDataSource, knownRow: RateRow, row: RateRow) {
  const isRateChanged = row.rateBasisPoints !== knownRow.rateBasisPoints;
  if (!isRateChanged && row.validFrom === knownRow.validFrom) return;
  const currentRate = await source.fetchCurrentRateBasisPoints().catch((error: unknown) => {
    if (isRateChanged) throw error;
    return row.rateBasisPoints;
  });
  if (currentRate !== row.rateBasisPoints) {
    throw new UnsoundDataError([
      `Row ${row.validFrom} has ${row.rateBasisPoints} basis points, but the second page has ${currentRate}`,
    ]);
  }
}

/** Rejects if BWO is unreadable, its table has a defect, or its two pages disagree. */
export async function fetchVerifiedRates(
  source: OfficialDataSource,
  knownHistory: readonly RateRow[],
  today: IsoDate,
): Promise<VerifiedData<RateRow[]>> {
  const rows = await source.fetchRateTable();
  assertNoProblems(findRateDefects(rows, today));
  const knownRow = getNewestRow(knownHistory);
  await verifyWithSecondPage(source, knownRow, getNewestRow(rows));

  const newRows = rows.filter((row) => row.validFrom > knownRow.validFrom);
  return {
    table: rows.map(({ validFrom, rateBasisPoints }) => ({ validFrom, rateBasisPoints })),
    deviations: [...findRateRevisions(knownHistory, rows), ...findAverageRateMismatches(newRows)],
  };
}

/** Rejects if BFS is unreadable or its series has a defect. */
export async function fetchVerifiedCpiSeries(
  source: OfficialDataSource,
  knownSeries: CpiSeries,
  today: IsoDate,
): Promise<VerifiedData<CpiSeries>> {
  const series = await source.fetchCpiSeries();
  assertNoProblems(findCpiDefects(series, today));
  return {
    table: series,
    deviations: [
      ...findCpiRevisions(knownSeries, series),
      ...findCpiAnomalies(knownSeries, series),
    ],
  };
}
