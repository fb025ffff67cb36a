import type { IsoDate } from '../../../../src/utils/dates/isoDate';
import type { RateRow } from '../../../../src/utils/officialData/officialDataSchema';
import { getQuarterIndex } from '../../../../src/utils/officialData/publicationSchedule';
import { getNewestRow, getPublicationDate } from '../../../../src/utils/officialData/rateHistory';
import type { PublishedRateRow } from './OfficialDataSource';

const QUARTER_POINT_BASIS_POINTS = 25;

/** Returns one message for each property that no genuine table has. Nothing overrides these. */
export function findRateDefects(history: readonly RateRow[], today: IsoDate): string[] {
  const defects: string[] = [];
  for (const [index, row] of history.entries()) {
    const { validFrom, rateBasisPoints } = row;
    const previousRow = history[index - 1];
    if (rateBasisPoints % QUARTER_POINT_BASIS_POINTS !== 0) {
      defects.push(`Row ${validFrom}: ${rateBasisPoints} basis points is not a quarter point`);
    }
    if (getPublicationDate(row) > today) {
      defects.push(`Row ${validFrom} cannot have been published by ${today}`);
    }
    if (previousRow && validFrom <= previousRow.validFrom) {
      defects.push(`Row ${validFrom} is not later than row ${previousRow.validFrom}`);
    }
    if (getQuarterIndex(row) > (previousRow ? getQuarterIndex(previousRow) + 1 : 0)) {
      defects.push(`The quarter before row ${validFrom} has no row`);
    }
  }
  return defects;
}

/** Returns one message for each known row that `history` changes or lacks, or each insertion. */
export function findRateRevisions(
  knownHistory: readonly RateRow[],
  history: readonly RateRow[],
): string[] {
  const rates = new Map(history.map((row) => [row.validFrom, row.rateBasisPoints]));
  const revisions = knownHistory.flatMap(({ validFrom, rateBasisPoints }) => {
    const rate = rates.get(validFrom);
    if (rate === undefined) return `Known row ${validFrom} is missing`;
    if (rate === rateBasisPoints) return [];
    return `Row ${validFrom} changed from ${rateBasisPoints} to ${rate} basis points`;
  });

  const knownDates = new Set(knownHistory.map((row) => row.validFrom));
  const newestKnownDate = getNewestRow(knownHistory).validFrom;
  const insertions = history
    .filter(({ validFrom }) => validFrom < newestKnownDate && !knownDates.has(validFrom))
    .map(({ validFrom }) => `Row ${validFrom} was inserted before known rows`);
  return [...revisions, ...insertions];
}

/** Since December 2011 the rate is the average rate, rounded to a quarter point (VMWG 12a). */
export function findAverageRateMismatches(newRows: readonly PublishedRateRow[]): string[] {
  return newRows.flatMap(({ validFrom, rateBasisPoints, averageRateBasisPoints }) => {
    const distance = Math.abs(rateBasisPoints - averageRateBasisPoints);
    if (distance <= QUARTER_POINT_BASIS_POINTS / 2) return [];
    return `Row ${validFrom}: the average of ${averageRateBasisPoints} basis points does not round to ${rateBasisPoints}`;
  });
}
