import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

/** `number` is the photo being processed, from 1. */
export function ImportProgressBar({ number, total }: { number: number; total: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('conciliation.photos.progress', { number, total });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      style={styles.container}
    >
      <AppText variant="secondary" weight="medium">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${((number - 0.5) / total) * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 8, paddingVertical: 9 },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.accent },
}));
