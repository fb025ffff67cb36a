import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { ICON_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The text or control beside it carries the label. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = ICON_SIZE }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size > 32 ? 1.5 : 2} />
    </View>
  );
}
