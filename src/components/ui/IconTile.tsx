import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** 44 in a row; 80 or 120 as a pictogram. */
  size?: 44 | 80 | 120;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.round(size * 0.28),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].tint],
      }}
    >
      <Icon icon={icon} color={tones[tone].foreground} size={size / 2} />
    </View>
  );
}
