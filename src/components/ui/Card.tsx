import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing, type Spacing } from '../../theme/metrics';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 12, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, { gap }, style]}>{children}</View>;
}

/** The navy card that holds a screen's main figure. Its text uses the `hero…` colours. */
export function HeroCard({ children, gap = 0, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.hero, { gap }, style]}>{children}</View>;
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rowCard]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, padding: spacing.cardPadding },
  rowCard: { paddingVertical: 4 },
  hero: { backgroundColor: colors.hero, borderRadius: radii.hero, padding: 20 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
