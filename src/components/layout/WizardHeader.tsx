import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Header } from './Header';

interface WizardHeaderProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount?: number;
  onBack: () => void;
  onClose: () => void;
}

export function WizardHeader({ stepNumber, stepCount = 5, onBack, onClose }: WizardHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Header
        title={t('common.step', { stepNumber, stepCount })}
        isTitleSubdued
        onBack={onBack}
        action={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      />
      <View aria-hidden style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: 8,
  },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accent },
}));
