import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text?: string;
  /** Details or actions below the explanation. */
  children?: ReactNode;
}

/** The one layout for empty, waiting, success and failure states. It centres itself in a `Screen`. */
export function StatusView({ icon, tone, title, text, children }: StatusViewProps) {
  const isTextLarge = useIsTextLarge();
  // A status often replaces a screen's content without a navigation, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View style={styles.container}>
      <View style={[styles.message, !isTextLarge && styles.inset]}>
        {!isTextLarge && <IconTile icon={icon} tone={tone} size={80} />}
        <AppText variant="section" align="center" style={!isTextLarge && styles.title}>
          {title}
        </AppText>
        {text ? (
          <AppText color="textSecondary" align="center">
            {text}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 16 },
  message: { alignItems: 'center', gap: 8 },
  inset: { paddingHorizontal: 12 },
  title: { marginTop: 16 },
});
