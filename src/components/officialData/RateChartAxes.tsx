import { G, Line, Text } from 'react-native-svg';
import { fontFamilies, textVariants } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import type { RateChartGeometry } from '../../utils/officialData/rateChartGeometry';

interface RateChartAxesProps {
  geometry: RateChartGeometry;
  bounds: { left: number; right: number; bottom: number };
}

/** Grid lines with their percentages, and the years beneath the chart. */
export function RateChartAxes({ geometry, bounds }: RateChartAxesProps) {
  const colors = useColors();
  const labelProps = {
    fill: colors.heroSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.caption.fontSize,
  };
  return (
    <G>
      {geometry.percentTicks.map(({ percent, y }) => (
        <G key={percent}>
          <Line x1={bounds.left} x2={bounds.right} y1={y} y2={y} stroke={colors.heroDivider} />
          <Text {...labelProps} x={0} y={y + 4}>{`${percent} %`}</Text>
        </G>
      ))}
      {geometry.yearTicks.map(({ year, x }) => (
        <Text
          key={year}
          {...labelProps}
          x={Math.min(x, bounds.right - 10)}
          y={bounds.bottom + 18}
          textAnchor="middle"
        >
          {year}
        </Text>
      ))}
    </G>
  );
}
