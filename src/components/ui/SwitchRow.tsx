import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch } from 'react-native';
import { useColors } from '../../theme/useColors';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // `Switch` ignores `aria-label` on iOS and Android.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.inputBorder }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.switchThumb}
          hitSlop={12}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The default on iOS is `flex-start`.
  switch: { alignSelf: 'center' },
});
