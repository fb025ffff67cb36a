import type { StyleProp, ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { minHeights, radii } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A compact option, for a wrapping row of a few short values. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  onPress,
  style,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <AppText
        variant="secondary"
        weight="semibold"
        align="center"
        color={isSelected ? 'onAccent' : 'accent'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: minHeights.touchTarget,
    minWidth: minHeights.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 4,
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
