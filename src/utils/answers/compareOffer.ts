import type { Offer } from '../case/answerSchema';
import type { Claim } from '../case/claimSchema';
import { countMonths, toYearMonth } from '../dates/isoDate';

export interface OfferComparison {
  offeredSavingCents: number;
  /** The offered rent minus the claimed rent, never below 0. */
  monthlyGapCents: number;
  yearlyGapCents: number;
  /** Months by which the offer starts after the claim, never below 0. */
  delayMonthCount: number;
  /** The claimed saving that is lost during the delay. */
  delayCostCents: number;
  /**
   * The flat cost rate at which the claim's formula gives the offered rent. Null if there is no
   * gap, or if no month has passed since the last adjustment.
   */
  impliedCostPercentPerYear: number | null;
  isClaimMet: boolean;
}

function calculateImpliedCostRate(claim: Claim, offeredSavingCents: number): number | null {
  if (claim.costMonthCount === 0) return null;
  const offeredReductionPercent = (100 * offeredSavingCents) / claim.netRentCents;
  const costOffsetPercent =
    claim.rateReductionPercent - claim.inflationOffsetPercent - offeredReductionPercent;
  return (costOffsetPercent * 12) / claim.costMonthCount;
}

export function compareOffer(claim: Claim, offer: Offer): OfferComparison {
  const offeredSavingCents = claim.netRentCents - offer.newRentCents;
  const monthlyGapCents = Math.max(offer.newRentCents - claim.newRentCents, 0);
  const delayMonthCount = Math.max(
    countMonths(toYearMonth(claim.effectiveDate), toYearMonth(offer.startDate)),
    0,
  );
  return {
    offeredSavingCents,
    monthlyGapCents,
    yearlyGapCents: 12 * monthlyGapCents,
    delayMonthCount,
    delayCostCents: delayMonthCount * claim.monthlySavingCents,
    impliedCostPercentPerYear:
      monthlyGapCents > 0 ? calculateImpliedCostRate(claim, offeredSavingCents) : null,
    isClaimMet: monthlyGapCents === 0 && offer.startDate <= claim.effectiveDate,
  };
}
