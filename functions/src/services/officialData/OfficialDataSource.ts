import type { CpiSeries, RateRow } from '../../../../src/utils/officialData/officialDataSchema';

export interface PublishedRateRow extends RateRow {
  /** The surveyed average mortgage rate from which BWO derives the reference rate. */
  averageRateBasisPoints: number;
}

/** The federal offices' live data, unverified. Every method rejects if its source is unreadable. */
export interface OfficialDataSource {
  /** Returns the BWO history table in ascending order of `validFrom`. */
  fetchRateTable(): Promise<PublishedRateRow[]>;
  /** Returns the rate that BWO's second page names as current. */
  fetchCurrentRateBasisPoints(): Promise<number>;
  fetchCpiSeries(): Promise<CpiSeries>;
}
