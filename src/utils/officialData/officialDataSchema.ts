import * as v from 'valibot';
import { isoDateSchema, yearMonthSchema } from '../dates/isoDate';

/** One quarterly row of the BWO table. Most rows confirm the previous rate. */
const rateRowSchema = v.object({
  validFrom: isoDateSchema,
  rateBasisPoints: v.pipe(v.number(), v.integer()),
});
export type RateRow = v.InferOutput<typeof rateRowSchema>;

/** Rows in ascending order of `validFrom`. */
export const rateHistorySchema = v.pipe(v.array(rateRowSchema), v.nonEmpty());

/** Published index values by index base month, then by month. */
export const cpiSeriesSchema = v.record(yearMonthSchema, v.record(yearMonthSchema, v.number()));
export type CpiSeries = v.InferOutput<typeof cpiSeriesSchema>;

export const officialDataSchema = v.object({
  rateHistory: rateHistorySchema,
  cpiSeries: cpiSeriesSchema,
  /** The last day on which `rateHistory` was known to be current: the "rate as of" date. */
  rateCheckedDate: isoDateSchema,
});
export type OfficialData = v.InferOutput<typeof officialDataSchema>;
