import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface RouteCardProps {
  icon: LucideIcon;
  title: string;
  price: string;
  text: string;
  badge?: string;
  /** Why the route cannot be taken yet. It replaces `text`. */
  obstacle?: string | null;
  /** The route's buttons. */
  children: ReactNode;
}

/** One way of getting the filing to the authority. */
export function RouteCard({ icon, title, price, text, badge, obstacle, children }: RouteCardProps) {
  return (
    <Card>
      {badge ? <Badge label={badge} tone="accent" /> : null}
      <View style={styles.heading}>
        <ListRow icon={icon} title={title} subtitle={price} />
      </View>
      <AppText
        variant="secondary"
        color={obstacle ? 'warning' : 'textSecondary'}
        weight={obstacle ? 'medium' : 'regular'}
      >
        {obstacle ?? text}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -10 },
  buttons: { gap: 8 },
});
