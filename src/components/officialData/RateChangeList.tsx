import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RateRow } from '../../utils/officialData/officialDataSchema';
import { getRateChanges } from '../../utils/officialData/rateHistory';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

const changeTiles = {
  introduced: { icon: Flag, tone: 'accent' },
  fell: { icon: ArrowDown, tone: 'success' },
  rose: { icon: ArrowUp, tone: 'warning' },
} as const;

function getChangeKind(row: RateRow, previousRow: RateRow | undefined) {
  if (!previousRow) return 'introduced';
  return row.rateBasisPoints < previousRow.rateBasisPoints ? 'fell' : 'rose';
}

function RateChangeRow({ row, previousRow }: { row: RateRow; previousRow: RateRow | undefined }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isTextLarge = useIsTextLarge();
  const kind = getChangeKind(row, previousRow);
  const date = formatDate(row.validFrom, 'medium');
  const rate = formatRate(row.rateBasisPoints);
  const change = t(`officialData.history.${kind}`, {
    rate: formatRate((previousRow ?? row).rateBasisPoints),
  });
  return (
    <View accessible aria-label={`${date}, ${rate}, ${change}`} style={styles.row}>
      {!isTextLarge && <IconTile {...changeTiles[kind]} />}
      <View style={styles.texts}>
        <View style={!isTextLarge && styles.figures}>
          <AppText weight="medium">{date}</AppText>
          <AppText weight="semibold" isTabular>
            {rate}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary">
          {change}
        </AppText>
      </View>
    </View>
  );
}

/** Every change of the rate, newest first. */
export function RateChangeList({ rateHistory }: { rateHistory: readonly RateRow[] }) {
  const changes = getRateChanges(rateHistory).reverse();
  return (
    <RowCard>
      {changes.map((row, index) => (
        <RateChangeRow key={row.validFrom} row={row} previousRow={changes[index + 1]} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
