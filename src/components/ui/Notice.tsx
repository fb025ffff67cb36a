import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';

const defaultIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A tinted inline message. */
export function Notice({
  tone,
  icon = defaultIcons[tone],
  title,
  text,
  action,
  children,
}: NoticeProps) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { foreground, tint } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[tint] }, action && styles.noticeWithAction]}
    >
      {!isTextLarge && <Icon icon={icon} color={foreground} size={20} />}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="secondary" weight="bold" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText variant="secondary" color={foreground}>
            {text}
          </AppText>
        ) : null}
        {children}
        {action && <LinkButton variant="secondary" color={foreground} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 12,
    borderRadius: radii.card,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  noticeWithAction: { paddingBottom: 0 },
  texts: { flex: 1 },
});
