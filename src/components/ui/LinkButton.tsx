import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { minHeights } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the visible text alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: 'body' | 'secondary';
  color?: ColorName;
  /** `link` for an action that leaves the app. */
  role?: 'button' | 'link';
}

/** A left-aligned text action with a full-height touch target. */
export function LinkButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'body',
  color = 'accent',
  role,
}: LinkButtonProps) {
  return (
    <Touchable label={accessibilityLabel} role={role} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} color={color} size={variant === 'body' ? 22 : 18} />}
      <AppText variant={variant} weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: minHeights.touchTarget,
    minWidth: minHeights.touchTarget,
    maxWidth: '100%',
    paddingVertical: 8,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
