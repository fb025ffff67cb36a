import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && !isTextLarge && <Icon icon={icon} color={foreground} size={15} />}
      <AppText variant="secondary" weight="semibold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
  },
});
