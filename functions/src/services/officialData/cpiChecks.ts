import {
  addMonthsToMonth,
  toYearMonth,
  type IsoDate,
  type YearMonth,
} from '../../../../src/utils/dates/isoDate';
import { getNewestCpiMonth } from '../../../../src/utils/officialData/cpiSeries';
import type { CpiSeries } from '../../../../src/utils/officialData/officialDataSchema';

/** Well above the largest monthly change since 1966, and well below a slipped digit. */
const MAX_MONTHLY_CHANGE_RATIO = 0.05;

function findBaseDefects(baseMonth: YearMonth, values: Record<YearMonth, number>): string[] {
  const defects =
    values[baseMonth] === 100 ? [] : [`Base ${baseMonth} is not 100 in its own month`];
  for (const [month, value] of Object.entries(values)) {
    const previousMonth = addMonthsToMonth(month, -1);
    if (value <= 0) defects.push(`Base ${baseMonth}: value ${value} of ${month} is not positive`);
    if (month > baseMonth && !(previousMonth in values)) {
      defects.push(`Base ${baseMonth} has no value for ${previousMonth}`);
    }
  }
  return defects;
}

/** Returns one message for each property that no genuine series has. Nothing overrides these. */
export function findCpiDefects(series: CpiSeries, today: IsoDate): string[] {
  const defects = Object.entries(series).flatMap(([baseMonth, values]) =>
    findBaseDefects(baseMonth, values),
  );
  const newestMonth = getNewestCpiMonth(series);
  if (newestMonth > toYearMonth(today)) {
    defects.push(`Month ${newestMonth} cannot have been published by ${today}`);
  }
  return defects;
}

/** Returns one message for each known value that `series` changes or lacks. */
export function findCpiRevisions(knownSeries: CpiSeries, series: CpiSeries): string[] {
  return Object.entries(knownSeries).flatMap(([baseMonth, knownValues]) =>
    Object.entries(knownValues).flatMap(([month, knownValue]) => {
      const value = series[baseMonth]?.[month];
      if (value === undefined) return `Base ${baseMonth}: the known value of ${month} is missing`;
      if (value === knownValue) return [];
      return `Base ${baseMonth}: the value of ${month} changed from ${knownValue} to ${value}`;
    }),
  );
}

/** Returns one message for each new value that jumps, and each base that stops before the rest. */
export function findCpiAnomalies(knownSeries: CpiSeries, series: CpiSeries): string[] {
  const newestKnownMonth = getNewestCpiMonth(knownSeries);
  const newestMonth = getNewestCpiMonth(series);
  return Object.entries(series).flatMap(([baseMonth, values]) => {
    const anomalies = Object.entries(values).flatMap(([month, value]) => {
      if (knownSeries[baseMonth]?.[month] !== undefined) return [];
      const previousValue = values[addMonthsToMonth(month, -1)] ?? value;
      if (Math.abs(value / previousValue - 1) <= MAX_MONTHLY_CHANGE_RATIO) return [];
      return `Base ${baseMonth}: the value jumps from ${previousValue} to ${value} in ${month}`;
    });
    const wasContinued = knownSeries[baseMonth]?.[newestKnownMonth] !== undefined;
    if (wasContinued && !(newestMonth in values)) {
      anomalies.push(`Base ${baseMonth} has no value for ${newestMonth}, unlike another base`);
    }
    return anomalies;
  });
}
