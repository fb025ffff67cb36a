import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RateRow } from '../../utils/officialData/officialDataSchema';
import { calculateRateChartGeometry } from '../../utils/officialData/rateChartGeometry';
import { getNewestRow } from '../../utils/officialData/rateHistory';
import { AppText } from '../ui/AppText';
import { RateChartAxes } from './RateChartAxes';

const END_POINT_RADIUS = 5;
const layouts = {
  compact: { height: 92, left: 2, bottom: 92 },
  detailed: { height: 188, left: 32, bottom: 164 },
};

interface RateChartProps {
  rateHistory: readonly RateRow[];
  today: IsoDate;
  /** `detailed` has axes. `compact` labels only its two ends. */
  variant: keyof typeof layouts;
  /** The tenant's rate, drawn as a dashed line with a legend. */
  baseRateBasisPoints?: number;
}

function BaseRateLine({ x1, x2, y }: { x1: number; x2: number; y: number }) {
  const stroke = useColors().heroText;
  return (
    <Line x1={x1} x2={x2} y1={y} y2={y} stroke={stroke} strokeWidth={1.5} strokeDasharray="5 4" />
  );
}

/** The reference rate as a step chart, for a `HeroCard`. */
export function RateChart({ rateHistory, today, variant, baseRateBasisPoints }: RateChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { height, left, bottom } = layouts[variant];
  const bounds = { left, right: width - END_POINT_RADIUS, top: 8, bottom };
  const geometry = calculateRateChartGeometry({
    rateHistory,
    today,
    markedRateBasisPoints: baseRateBasisPoints,
    bounds,
  });
  const newestRow = getNewestRow(rateHistory);
  const [firstRow = newestRow] = rateHistory;
  const firstYear = firstRow.validFrom.slice(0, 4);
  const firstRate = formatRate(firstRow.rateBasisPoints);
  const rate = formatRate(newestRow.rateBasisPoints);

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={t('officialData.chart.description', { firstYear, firstRate, rate })}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {variant === 'detailed' && <RateChartAxes geometry={geometry} bounds={bounds} />}
            <Path d={geometry.areaPath} fill={colors.heroAmount} fillOpacity={0.13} />
            <Path
              d={geometry.linePath}
              fill="none"
              stroke={colors.heroAmount}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {baseRateBasisPoints !== undefined && (
              <BaseRateLine x1={left} x2={width} y={geometry.getY(baseRateBasisPoints)} />
            )}
            <Circle
              cx={geometry.endPoint.x}
              cy={geometry.endPoint.y}
              r={END_POINT_RADIUS}
              fill={colors.heroAmount}
            />
          </Svg>
        )}
      </View>
      {variant === 'compact' && (
        <View aria-hidden style={styles.endLabels}>
          <AppText variant="caption" color="heroSecondary">{`${firstYear} · ${firstRate}`}</AppText>
          <AppText variant="caption" color="heroSecondary">
            {t('officialData.chart.today')}
          </AppText>
        </View>
      )}
      {baseRateBasisPoints !== undefined && (
        <View style={styles.legend}>
          <Svg aria-hidden width={23} height={4} style={styles.legendLine}>
            <BaseRateLine x1={0} x2={23} y={2} />
          </Svg>
          <AppText variant="secondary" weight="medium" color="heroText">
            {t('officialData.chart.baseRate', { rate: formatRate(baseRateBasisPoints) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 8, gap: 6 },
  endLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 9, marginTop: 4 },
  legendLine: { flexShrink: 0 },
});
