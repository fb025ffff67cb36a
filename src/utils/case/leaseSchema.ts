import * as v from 'valibot';
import { isoDateSchema, yearMonthSchema } from '../dates/isoDate';

/** Leases for which OR 270a gives no claim. */
const excludedLeaseTypes = ['stepped', 'fixedTerm', 'subsidised', 'luxury', 'holiday'] as const;
export type ExcludedLeaseType = (typeof excludedLeaseTypes)[number];

export const leaseTypes = ['ordinary', 'minimumTerm', 'indexed', ...excludedLeaseTypes] as const;
export type LeaseType = (typeof leaseTypes)[number];

export function isExcludedLeaseType(leaseType: LeaseType): leaseType is ExcludedLeaseType {
  return excludedLeaseTypes.some((excludedType) => excludedType === leaseType);
}

/** True if a lower rent can start only after the first termination date (BGE 150 III 71). */
export function hasInitialTerm(leaseType: LeaseType): boolean {
  return leaseType === 'minimumTerm' || leaseType === 'indexed';
}

/** The tenant's validated inputs to the claim. */
export const leaseSchema = v.object({
  leaseType: v.picklist(leaseTypes),
  netRentCents: v.number(),
  /** The day of the last rent change, or the start of the lease. */
  lastAdjustmentDate: isoDateSchema,
  /** The day on which that change was announced or the lease was signed, if known. */
  noticeDate: v.nullable(isoDateSchema),
  baseRateBasisPoints: v.number(),
  /** False while `baseRateBasisPoints` is only prefilled from a date. */
  isBaseRateConfirmed: v.boolean(),
  baseCpiMonth: yearMonthSchema,
  costPercentPerYear: v.number(),
  noticeMonthCount: v.number(),
  /** Months 1–12 whose last day is a termination date. */
  terminationMonths: v.array(v.number()),
  /** The end of a minimum or indexed term. */
  firstTerminationDate: v.nullable(isoDateSchema),
  /** An effective date that the tenant chose instead of the earliest one. */
  chosenEffectiveDate: v.nullable(isoDateSchema),
  /** False while the termination dates are the default, so local custom is still asked about. */
  areTerminationDatesConfirmed: v.boolean(),
  isCostRateConfirmed: v.boolean(),
  /** The current rate when the tenant last submitted the lease. A lower one is news to them. */
  checkedRateBasisPoints: v.optional(v.number()),
});
export type Lease = v.InferOutput<typeof leaseSchema>;
