import terminationDates from '../../data/terminationDates.json';
import type { Locality } from '../address/localities';
import type { Lease } from '../case/leaseSchema';
import type { IsoDate } from '../dates/isoDate';
import { costPractice } from '../law/legalParameters';
import { countCostMonths } from './calculateClaim';
import { allMonths } from './effectiveDate';

/** What to ask a tenant who kept a default that local practice contradicts. Null asks nothing. */
export interface LocalQuestions {
  /** The customary termination months. Empty where only the lease can tell. */
  customaryMonths: number[] | null;
  lucerneCostPercentPerYear: number | null;
}

/** The table is unofficial. An area with `bfsNumbers` precedes the rest of its canton. */
function findCustomaryMonths({ canton, bfsNumber }: Locality): number[] {
  const area = terminationDates.areas.find(
    (candidate) =>
      candidate.canton === canton && (candidate.bfsNumbers?.includes(bfsNumber) ?? true),
  );
  return area?.terminationMonths ?? [];
}

function getLucerneCostPercent(lease: Lease, today: IsoDate): number {
  const { exemptMonthCount, percentPerYear } = costPractice.lucerne;
  return countCostMonths(lease, today) <= exemptMonthCount ? 0 : percentPerYear;
}

/** `locality` is undefined for an address that the directory lacks. */
export function findLocalQuestions(
  lease: Lease,
  locality: Locality | undefined,
  today: IsoDate,
): LocalQuestions {
  const customaryMonths = locality ? findCustomaryMonths(locality) : [];
  const shouldAskDates =
    !lease.areTerminationDatesConfirmed && customaryMonths.length < allMonths.length;
  const shouldAskCosts = !lease.isCostRateConfirmed && locality?.canton === 'LU';
  return {
    customaryMonths: shouldAskDates ? customaryMonths : null,
    lucerneCostPercentPerYear: shouldAskCosts ? getLucerneCostPercent(lease, today) : null,
  };
}
