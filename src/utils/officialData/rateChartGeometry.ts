import { countDays, getLaterDate, type IsoDate } from '../dates/isoDate';
import type { RateRow } from './officialDataSchema';
import { getNewestRow, getRateChanges } from './rateHistory';

/** The room below the lowest rate, so that the line never touches the lower edge. */
const FLOOR_MARGIN_BASIS_POINTS = 75;
const MAX_RATE_TICK_COUNT = 4;
const MAX_YEAR_TICK_COUNT = 5;

interface RateChartInput {
  rateHistory: readonly RateRow[];
  today: IsoDate;
  /** The scale grows to include this rate. */
  markedRateBasisPoints?: number;
  bounds: { left: number; right: number; top: number; bottom: number };
}

/** Returns the multiples of a step between `first` and `last`: at most `maxCount` of them. */
function createTicks(first: number, last: number, maxCount: number): number[] {
  const step = Math.ceil((last - first + 1) / maxCount);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index).filter(
    (value) => value % step === 0,
  );
}

/** Lays out the step chart inside `bounds`, with time to scale and y growing downwards. */
export function calculateRateChartGeometry(input: RateChartInput) {
  const { left, right, top, bottom } = input.bounds;
  const changes = getRateChanges(input.rateHistory);
  const lastChange = getNewestRow(changes);
  const [firstChange = lastChange] = changes;
  // A rate is published on the day before it becomes valid.
  const endDate = getLaterDate(input.today, lastChange.validFrom);
  const rates = changes.map((row) => row.rateBasisPoints).concat(input.markedRateBasisPoints ?? []);
  const maxRate = Math.max(...rates);
  const minRate = Math.min(...rates) - FLOOR_MARGIN_BASIS_POINTS;

  const dayCount = countDays(firstChange.validFrom, endDate);
  const getX = (date: IsoDate) =>
    left + ((right - left) * countDays(firstChange.validFrom, date)) / dayCount;
  const getY = (rate: number) => top + ((bottom - top) * (maxRate - rate)) / (maxRate - minRate);

  const steps = changes
    .slice(1)
    .map((row) => `H${getX(row.validFrom)}V${getY(row.rateBasisPoints)}`);
  const linePath = `M${left} ${getY(firstChange.rateBasisPoints)}${steps.join('')}H${right}`;
  const getYear = (date: IsoDate) => Number(date.slice(0, 4));
  return {
    linePath,
    areaPath: `${linePath}V${bottom}H${left}Z`,
    endPoint: { x: right, y: getY(lastChange.rateBasisPoints) },
    getY,
    percentTicks: createTicks(
      Math.max(0, Math.floor(minRate / 100) + 1),
      Math.floor(maxRate / 100),
      MAX_RATE_TICK_COUNT,
    ).map((percent) => ({ percent, y: getY(percent * 100) })),
    yearTicks: createTicks(
      getYear(firstChange.validFrom) + 1,
      getYear(endDate),
      MAX_YEAR_TICK_COUNT,
    ).map((year) => ({ year, x: getX(`${year}-01-01`) })),
  };
}
export type RateChartGeometry = ReturnType<typeof calculateRateChartGeometry>;
