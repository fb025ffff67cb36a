import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** One subject of the privacy notice, the terms or the disclaimer. */
export function TopicCard({ icon, title, text, children }: TopicCardProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <View style={styles.heading}>
        {!isTextLarge && <IconTile icon={icon} />}
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
      </View>
      {text ? (
        <AppText variant="secondary" color="textSecondary">
          {text}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
