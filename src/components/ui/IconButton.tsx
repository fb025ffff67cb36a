import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { minHeights } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = 'text' }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
