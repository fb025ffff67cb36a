import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ToastView } from './Toast';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet is gone. iOS cannot present another sheet or system dialog before. */
  onDismissed?: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet. */
export function Sheet({ isVisible, title, onClose, onDismissed, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidDismissEvent(isVisible, onDismissed);
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + 24 }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 12) }]}
        >
          <View style={styles.header}>
            <AppText variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <ToastView />
    </Modal>
  );
}

/** `Modal` does not call `onDismiss` on Android. */
function useAndroidDismissEvent(isVisible: boolean, onDismissed: (() => void) | undefined) {
  const wasVisible = useRef(isVisible);
  const handleDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) handleDismissed();
    wasVisible.current = isVisible;
  }, [isVisible]);
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.screenMargin,
    paddingRight: 8,
    paddingTop: 8,
  },
  title: { flex: 1, paddingVertical: 11 },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screenMargin, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: spacing.screenMargin, paddingTop: 8 },
}));
