import type { Claim } from '../case/claimSchema';
import { isExcludedLeaseType, type ExcludedLeaseType, type Lease } from '../case/leaseSchema';
import {
  countMonths,
  getLaterDate,
  toYearMonth,
  type IsoDate,
  type YearMonth,
} from '../dates/isoDate';
import { getNewestCpiMonth } from '../officialData/cpiSeries';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getLatestRate } from '../officialData/rateHistory';
import { calculateReduction, countRateSteps } from './calculateReduction';
import { findCpiValues } from './cpiValues';
import {
  calculateExpectedReceiptDate,
  calculateLastReceiptDate,
  calculateSendByDate,
  selectEffectiveDate,
} from './effectiveDate';
import { findAlternativeRates, getPrefillDate } from './leasePrefill';

export interface ClaimInput {
  lease: Lease;
  officialData: OfficialData;
  today: IsoDate;
  /** Defaults to the expected receipt of a letter that is paid for `today`. */
  receiptDate?: IsoDate;
}

/** The calculation without its date. The saving is zero or negative in a no-claim result. */
export type ClaimFigures = Omit<Claim, 'effectiveDate'>;

export interface PositiveClaimResult {
  kind: 'claim';
  claim: Claim;
  savingWithoutCostsCents: number;
  /** The last day on which the request may arrive for `claim.effectiveDate`. */
  lastReceiptDate: IsoDate;
  sendByDate: IsoDate;
}

interface OffsetNoClaimResult {
  kind: 'noClaim';
  /** `costsExceedReduction`: a claim remains without the flat cost rate. */
  reason: 'offsetsExceedReduction' | 'costsExceedReduction';
  figures: ClaimFigures;
  savingWithoutCostsCents: number;
}

export type NoClaimResult =
  | OffsetNoClaimResult
  | { kind: 'noClaim'; reason: 'rateNotLower'; currentRateBasisPoints: number }
  | { kind: 'noClaim'; reason: 'leaseType'; leaseType: ExcludedLeaseType };

export type ClaimResult =
  | PositiveClaimResult
  | NoClaimResult
  | { kind: 'unconfirmedBaseRate'; alternativeRates: number[] }
  | { kind: 'missingCpiValue'; month: YearMonth; newestMonth: YearMonth };

/** Counts whole months from the month of the last adjustment to the month of the check. */
export function countCostMonths(lease: Lease, today: IsoDate): number {
  return Math.max(0, countMonths(toYearMonth(lease.lastAdjustmentDate), toYearMonth(today)));
}

/** A rate that was only prefilled may be the wrong one, so the tenant confirms it first. */
function explainUnchangedRate({ lease, officialData: { rateHistory } }: ClaimInput): ClaimResult {
  const alternativeRates = findAlternativeRates(rateHistory, getPrefillDate(lease));
  if (!lease.isBaseRateConfirmed && alternativeRates.length > 0) {
    return { kind: 'unconfirmedBaseRate', alternativeRates };
  }
  const currentRateBasisPoints = getLatestRate(rateHistory).rateBasisPoints;
  return { kind: 'noClaim', reason: 'rateNotLower', currentRateBasisPoints };
}

function evaluateFigures(figures: ClaimFigures, input: ClaimInput): ClaimResult {
  const { lease, today, receiptDate = calculateExpectedReceiptDate(today) } = input;
  const savingWithoutCostsCents = calculateReduction({
    ...figures,
    costPercentPerYear: 0,
  }).monthlySavingCents;
  if (figures.monthlySavingCents <= 0) {
    const reason = savingWithoutCostsCents > 0 ? 'costsExceedReduction' : 'offsetsExceedReduction';
    return { kind: 'noClaim', reason, figures, savingWithoutCostsCents };
  }
  const effectiveDate = selectEffectiveDate(lease, receiptDate);
  const lastReceiptDate = calculateLastReceiptDate(effectiveDate, lease.noticeMonthCount);
  return {
    kind: 'claim',
    claim: { ...figures, effectiveDate },
    savingWithoutCostsCents,
    lastReceiptDate,
    // A letter paid for on a day off arrives as early as one from the working day before.
    sendByDate: getLaterDate(today, calculateSendByDate(lastReceiptDate)),
  };
}

/** Decides whether the lease has a claim under OR 270a, and for how much from when. */
export function calculateClaim(input: ClaimInput): ClaimResult {
  const { lease, officialData, today } = input;
  const { leaseType, baseCpiMonth } = lease;
  if (isExcludedLeaseType(leaseType)) return { kind: 'noClaim', reason: 'leaseType', leaseType };

  const currentRate = getLatestRate(officialData.rateHistory);
  if (countRateSteps(currentRate.rateBasisPoints, lease.baseRateBasisPoints) === 0) {
    return explainUnchangedRate(input);
  }

  const newestMonth = getNewestCpiMonth(officialData.cpiSeries);
  const cpiValues = findCpiValues(officialData.cpiSeries, baseCpiMonth, newestMonth);
  if (!cpiValues) return { kind: 'missingCpiValue', month: baseCpiMonth, newestMonth };

  const inputs = {
    netRentCents: lease.netRentCents,
    lastAdjustmentDate: lease.lastAdjustmentDate,
    baseRateBasisPoints: lease.baseRateBasisPoints,
    currentRateBasisPoints: currentRate.rateBasisPoints,
    currentRateValidSince: currentRate.validSince,
    ...cpiValues,
    cpiBaseMonth: baseCpiMonth,
    cpiCurrentMonth: newestMonth,
    costMonthCount: countCostMonths(lease, today),
    costPercentPerYear: lease.costPercentPerYear,
  };
  const reduction = calculateReduction(inputs);
  const newRentCents = lease.netRentCents - reduction.monthlySavingCents;
  return evaluateFigures({ ...inputs, ...reduction, newRentCents }, input);
}
