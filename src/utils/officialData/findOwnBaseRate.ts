import type { RentCase } from '../case/caseSchema';
import { getNextLease } from '../claim/getNextLease';
import type { OfficialData } from './officialDataSchema';

/** Returns the rate on which the rent of the newest case with a lease rests, after any agreement. */
export function findOwnBaseRate(
  cases: readonly RentCase[],
  officialData: OfficialData,
): number | undefined {
  const [newestCase] = cases
    .filter((rentCase) => rentCase.lease !== null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return newestCase && getNextLease(newestCase, officialData)?.baseRateBasisPoints;
}
