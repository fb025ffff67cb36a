import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { minHeights } from '../../theme/metrics';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import type { ClaimFigures } from '../../utils/claim/calculateClaim';
import {
  formatAmount,
  formatCompactChf,
  formatCpiValue,
  formatRate,
  formatSignedPercent,
} from '../../utils/format/formatNumbers';
import { legalParameters } from '../../utils/law/legalParameters';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export type BreakdownTopic = 'rate' | 'inflation' | 'costs' | 'net';

interface BreakdownProps {
  figures: ClaimFigures;
  onOpen: (topic: BreakdownTopic) => void;
}

/** The components as changes to the rent, so a reduction has a minus sign. */
export function Breakdown({ figures, onOpen }: BreakdownProps) {
  const { t } = useTranslation();
  const hasSaving = figures.monthlySavingCents > 0;
  const rentChange = `${formatCompactChf(figures.netRentCents)} → ${formatAmount(figures.newRentCents)}`;
  return (
    <RowCard>
      <BreakdownRow
        title={t('wizard.result.rate')}
        detail={[figures.baseRateBasisPoints, figures.currentRateBasisPoints]
          .map(formatRate)
          .join(' → ')}
        percent={-figures.rateReductionPercent}
        onPress={() => onOpen('rate')}
      />
      <BreakdownRow
        title={t('wizard.result.inflation')}
        detail={t('wizard.result.inflationDetail', {
          share: legalParameters.inflationSharePercent.value,
          cpiBase: formatCpiValue(figures.cpiBase),
          cpiCurrent: formatCpiValue(figures.cpiCurrent),
        })}
        percent={figures.inflationOffsetPercent}
        onPress={() => onOpen('inflation')}
      />
      <BreakdownRow
        title={t('wizard.result.costs')}
        detail={t('wizard.result.costsDetail', {
          rate: figures.costPercentPerYear,
          count: figures.costMonthCount,
        })}
        percent={figures.costOffsetPercent}
        onPress={() => onOpen('costs')}
      />
      <BreakdownRow
        isTotal
        title={t(hasSaving ? 'wizard.result.net' : 'wizard.result.balance')}
        detail={hasSaving ? rentChange : undefined}
        percent={-figures.netReductionPercent}
        percentColor={hasSaving ? 'success' : 'text'}
        onPress={() => onOpen('net')}
      />
    </RowCard>
  );
}

interface BreakdownRowProps {
  title: string;
  detail: string | undefined;
  percent: number;
  percentColor?: ColorName;
  isTotal?: boolean;
  onPress: () => void;
}

function BreakdownRow({
  title,
  detail,
  percent,
  percentColor,
  isTotal,
  onPress,
}: BreakdownRowProps) {
  const isStacked = useIsTextLarge();
  const percentText = formatSignedPercent(percent);
  return (
    <Touchable
      label={[title, percentText, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={isStacked ? styles.texts : styles.columns}>
        <View style={!isStacked && styles.texts}>
          <AppText weight={isTotal ? 'semibold' : 'regular'}>{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText weight="semibold" color={percentColor} isTabular>
          {percentText}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.touchTarget,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
});
