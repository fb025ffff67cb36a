import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';

/** A decorative bar for a `HeroCard`. `fraction` is clamped to the range from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const percent = 100 * Math.min(Math.max(fraction, 0), 1);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createStylesHook((colors) => ({
  track: { marginTop: 8, borderRadius: BAR_HEIGHT, backgroundColor: colors.heroDivider },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT,
    backgroundColor: colors.heroAmount,
  },
}));
