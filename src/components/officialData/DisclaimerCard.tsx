import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface DisclaimerCardProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function DisclaimerCard({ icon, title, text }: DisclaimerCardProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card gap={8}>
      <View style={styles.titleRow}>
        {!isTextLarge && <IconTile icon={icon} />}
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
