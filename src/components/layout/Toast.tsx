import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/metrics';
import { Notice } from '../ui/Notice';

const TOAST_DURATION_MS = 6000;

interface Toast {
  tone: 'success' | 'warning' | 'error';
  text: string;
}

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>
        {children}
        <ToastView />
      </ToastContext>
    </ShowToastContext>
  );
}

/** A sheet renders its own copy, because a native modal covers the provider's. */
export function ToastView() {
  const toast = useContext(ToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + 8 }]}>
      <Notice tone={toast.tone} text={toast.text} />
    </View>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    borderRadius: radii.card,
    boxShadow: '0 6px 24px rgba(13, 17, 34, 0.25)',
    pointerEvents: 'none',
  },
});
