import { StyleSheet, View, type ViewProps } from 'react-native';

/** A wrapping row of chips. */
export function ChipRow(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
