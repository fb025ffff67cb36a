import * as v from 'valibot';
import { isoDateSchema, yearMonthSchema } from '../dates/isoDate';

/**
 * Every figure that a request prints. It holds nothing that changes merely because a day passes,
 * so two equal claims mean that existing signatures still apply.
 */
export const claimSchema = v.object({
  netRentCents: v.number(),
  lastAdjustmentDate: isoDateSchema,
  baseRateBasisPoints: v.number(),
  currentRateBasisPoints: v.number(),
  currentRateValidSince: isoDateSchema,
  /** The month whose index value is 100. */
  cpiIndexBaseMonth: yearMonthSchema,
  cpiBaseMonth: yearMonthSchema,
  cpiBase: v.number(),
  cpiCurrentMonth: yearMonthSchema,
  cpiCurrent: v.number(),
  costMonthCount: v.number(),
  costPercentPerYear: v.number(),
  // Percentages are unrounded: net = rate − inflation − cost.
  rateReductionPercent: v.number(),
  inflationOffsetPercent: v.number(),
  costOffsetPercent: v.number(),
  netReductionPercent: v.number(),
  monthlySavingCents: v.number(),
  newRentCents: v.number(),
  /** The first day of the lower rent. */
  effectiveDate: isoDateSchema,
});
export type Claim = v.InferOutput<typeof claimSchema>;
