import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { calculateRateChartGeometry } from './rateChartGeometry';

const input = {
  rateHistory: [
    { validFrom: '2020-01-01', rateBasisPoints: 200 },
    { validFrom: '2020-01-03', rateBasisPoints: 200 },
    { validFrom: '2020-01-05', rateBasisPoints: 175 },
  ],
  today: '2020-01-11',
  bounds: { left: 0, right: 100, top: 0, bottom: 100 },
};

test('draws one step per change, with time to scale', () => {
  // The change is on day 4 of 10. The scale runs from 2.00 down to 1.00 %.
  expect(calculateRateChartGeometry(input).linePath).toBe('M0 0H40V25H100');
});

test('a rate that applies from tomorrow stays inside the chart', () => {
  const { linePath } = calculateRateChartGeometry({ ...input, today: '2020-01-04' });
  expect(linePath).toBe('M0 0H100V25H100');
});

test('the scale grows to include a marked cantonal rate', () => {
  const { getY } = calculateRateChartGeometry({ ...input, markedRateBasisPoints: 700 });
  expect(getY(700)).toBe(0);
});

test('labels whole percentages and every fourth year of the real history', () => {
  const { rateHistory } = officialDataFixture;
  const geometry = calculateRateChartGeometry({ ...input, rateHistory, today: '2027-01-10' });
  expect(geometry.percentTicks.map((tick) => tick.percent)).toEqual([1, 2, 3]);
  expect(geometry.yearTicks.map((tick) => tick.year)).toEqual([2012, 2016, 2020, 2024]);
});
