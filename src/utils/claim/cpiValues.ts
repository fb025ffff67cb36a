import type { YearMonth } from '../dates/isoDate';
import type { CpiSeries } from '../officialData/officialDataSchema';

interface CpiValues {
  cpiIndexBaseMonth: YearMonth;
  cpiBase: number;
  cpiCurrent: number;
}

/**
 * Reads both months from the newest index base that has them, or returns null. A value converted
 * from another base often differs from the published one, so none is ever converted.
 */
export function findCpiValues(
  cpiSeries: CpiSeries,
  baseMonth: YearMonth,
  currentMonth: YearMonth,
): CpiValues | null {
  for (const cpiIndexBaseMonth of Object.keys(cpiSeries).sort().reverse()) {
    const cpiBase = cpiSeries[cpiIndexBaseMonth]?.[baseMonth];
    const cpiCurrent = cpiSeries[cpiIndexBaseMonth]?.[currentMonth];
    if (cpiBase !== undefined && cpiCurrent !== undefined) {
      return { cpiIndexBaseMonth, cpiBase, cpiCurrent };
    }
  }
  return null;
}
