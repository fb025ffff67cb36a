import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { lightColors } from '../../theme/colors';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { usePlatformViews } from '../platform/PlatformViews';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PdfThumbnailProps {
  /** Undefined while the PDF renders. */
  uri: string | undefined;
  isError: boolean;
  onPress: () => void;
  onRetry: () => void;
}

/** The top of the letter's first page, which opens the whole letter. */
export function PdfThumbnail({ uri, isError, onPress, onRetry }: PdfThumbnailProps) {
  const { t } = useTranslation();
  const { PdfView } = usePlatformViews();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const label = t(isError ? 'send.pdf.retryPreview' : 'send.pdf.read');
  return (
    <Touchable label={label} onPress={isError ? onRetry : onPress} style={styles.frame}>
      <View aria-hidden style={styles.page}>
        {uri && uri !== failedUri && (
          <PdfView
            uri={uri}
            variant="thumbnail"
            accessibilityLabel={label}
            onError={() => setFailedUri(uri)}
          />
        )}
        {!uri && !isError && (
          <ActivityIndicator color={lightColors.accent} style={styles.spinner} />
        )}
      </View>
      <View style={styles.action}>
        <Icon icon={isError ? RotateCw : Maximize2} color="accent" size={16} />
        <AppText variant="secondary" weight="semibold" color="accent" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: 148,
    paddingTop: 14,
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  page: {
    width: 192,
    height: 272,
    // Paper is white in both appearances.
    backgroundColor: lightColors.surface,
    boxShadow: '0 4px 16px rgba(19, 26, 51, 0.16)',
  },
  spinner: { marginTop: 70 },
  action: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 6px rgba(19, 26, 51, 0.16)',
  },
}));
