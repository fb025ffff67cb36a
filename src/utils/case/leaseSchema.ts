import * as v from 'valibot';
import { isoDateSchema, yearMonthSchema } from '../dates/isoDate';

export const leaseTypes = [
  'ordinary',
  'minimumTerm',
  'indexed',
  'stepped',
  'fixedTerm',
  'subsidised',
  'luxury',
  'holiday',
] as const;
export type LeaseType = (typeof leaseTypes)[number];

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
});
export type Lease = v.InferOutput<typeof leaseSchema>;
