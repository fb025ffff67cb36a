import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

interface SummaryRowProps {
  label: string;
  value: string;
  /** Adds a "Change" link. */
  onChange?: () => void;
}

/** A row for a `RowCard`: a small label above its value. */
export function SummaryRow({ label, value, onChange }: SummaryRowProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <View accessible style={[styles.texts, isTextLarge && styles.fullWidth]}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText>{value}</AppText>
      </View>
      {onChange && (
        <LinkButton
          variant="secondary"
          label={t('common.change')}
          accessibilityLabel={t('common.changeItem', { item: label })}
          onPress={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  texts: { flexGrow: 1, flexBasis: 150, paddingVertical: 4 },
  fullWidth: { flexBasis: '100%' },
});
