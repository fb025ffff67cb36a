import { useState, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, type Spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../ui/AppText';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenProps extends Omit<ScreenFrameProps, 'onFooterLayout'> {
  title?: string;
  introduction?: string;
  /** The distance between `children`. */
  gap?: Spacing;
  /** Enables pull-to-refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  isScrollEnabled?: boolean;
  scrollViewRef?: Ref<ScreenScrollView>;
}

/** A scrolling screen that keeps the focused field above the keyboard and the footer. */
export function Screen({
  title,
  introduction,
  gap = spacing.cardGap,
  refresh,
  isScrollEnabled = true,
  scrollViewRef,
  children,
  ...frameProps
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = frameProps.footer ? 12 : insets.bottom + 24;
  return (
    <ScreenFrame {...frameProps} onFooterLayout={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { gap, paddingBottom }]}
        bottomOffset={footerHeight + 24}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.onRefresh}
              tintColor={colors.textSecondary}
            />
          )
        }
      >
        {title ? (
          <View style={styles.heading}>
            <AppText variant="title">{title}</AppText>
            {introduction ? <AppText color="textSecondary">{introduction}</AppText> : null}
          </View>
        ) : null}
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: 8 },
  heading: { gap: 8 },
});
