import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** The screen's buttons. They stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** One short line below `footer`. */
  footnote?: string;
  footnoteIcon?: LucideIcon;
  onFooterLayout?: (height: number) => void;
  children: ReactNode;
}

/** Safe areas, header and footer around content that scrolls by itself, such as a list. */
export function ScreenFrame({
  header,
  footer,
  footnote,
  footnoteIcon,
  onFooterLayout,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, 12);
  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        {header}
        {children}
        {footer ? (
          <KeyboardStickyView offset={{ opened: paddingBottom - 12 }}>
            <View
              style={[styles.footer, { paddingBottom }]}
              onLayout={(event) => onFooterLayout?.(event.nativeEvent.layout.height)}
            >
              {footer}
              {footnote ? (
                <View style={styles.footnote}>
                  {footnoteIcon && <Icon icon={footnoteIcon} size={14} />}
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    align={footnoteIcon ? 'left' : 'center'}
                    maxFontSizeMultiplier={1.4}
                  >
                    {footnote}
                  </AppText>
                </View>
              ) : null}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footnote: { flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: 6 },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: spacing.screenMargin,
    backgroundColor: colors.background,
  },
}));
