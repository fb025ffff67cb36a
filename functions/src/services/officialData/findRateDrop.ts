import type { IsoDate } from '../../../../src/utils/dates/isoDate';
import type { RateRow } from '../../../../src/utils/officialData/officialDataSchema';
import { getNewestRow, getRateChanges } from '../../../../src/utils/officialData/rateHistory';

/** The content of `rateDrops/{validFrom}`, beside its `createdAt` timestamp. */
export interface RateDrop {
  validFrom: IsoDate;
  rateBasisPoints: number;
  previousRateBasisPoints: number;
}

/**
 * Returns the last change in `history` if it lowers the rate and is news compared with
 * `knownHistory`. A drop that a later row has overtaken, or a corrected old row, is not news.
 */
export function findRateDrop(
  knownHistory: readonly RateRow[],
  history: readonly RateRow[],
): RateDrop | null {
  const [lastChange, previousChange] = getRateChanges(history).toReversed();
  if (!lastChange || !previousChange) return null;
  const { validFrom, rateBasisPoints } = lastChange;
  if (rateBasisPoints > previousChange.rateBasisPoints) return null;

  const knownRow = getNewestRow(knownHistory);
  const isNews = validFrom >= knownRow.validFrom && rateBasisPoints !== knownRow.rateBasisPoints;
  if (!isNews) return null;
  return { validFrom, rateBasisPoints, previousRateBasisPoints: previousChange.rateBasisPoints };
}
