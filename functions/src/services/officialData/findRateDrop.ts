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
 * Returns the last change in `history` if it lowers the rate and lies in a new row, or in a
 * correction of the newest row of `knownHistory`. A drop that a later change follows is ignored.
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
  const isNewRow = validFrom > knownRow.validFrom;
  const isCorrectedRow =
    validFrom === knownRow.validFrom && rateBasisPoints !== knownRow.rateBasisPoints;
  if (!isNewRow && !isCorrectedRow) return null;
  return { validFrom, rateBasisPoints, previousRateBasisPoints: previousChange.rateBasisPoints };
}
