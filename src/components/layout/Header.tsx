import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minHeights } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface HeaderProps {
  title?: string;
  /** Shows `title` as a quiet caption instead of a heading. */
  isTitleSubdued?: boolean;
  onBack?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, isTitleSubdued = false, onBack, action }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      </View>
      <AppText
        variant={isTitleSubdued ? 'secondary' : 'body'}
        weight={isTitleSubdued ? 'regular' : 'semibold'}
        color={isTitleSubdued ? 'textSecondary' : 'text'}
        role={title && !isTitleSubdued ? 'heading' : undefined}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingVertical: 2 },
  side: { width: minHeights.touchTarget, height: minHeights.touchTarget },
  title: { flex: 1 },
});
