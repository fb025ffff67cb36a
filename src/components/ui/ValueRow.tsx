import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** For a total. */
  isEmphasized?: boolean;
}

/** A row for a `RowCard`: a label and a right-aligned figure, which wraps below if it must. */
export function ValueRow({ label, value, valueColor, isEmphasized = false }: ValueRowProps) {
  const isTextLarge = useIsTextLarge();
  const weight = isEmphasized ? 'semibold' : 'regular';
  return (
    <View accessible style={styles.row}>
      <AppText
        weight={weight}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={isTextLarge ? styles.stackedLabel : styles.label}
      >
        {label}
      </AppText>
      <AppText weight={weight} color={valueColor} align="right" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  label: { flexGrow: 1, flexBasis: '50%' },
  stackedLabel: { flexBasis: '100%' },
});
