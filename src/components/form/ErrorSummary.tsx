import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import type { ScreenScrollView } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

interface SummaryError {
  /** The same wording as at the field. */
  message: string;
  /** Moves the focus to the field. */
  onPress?: () => void;
}

interface ErrorSummaryProps {
  errors: SummaryError[];
  /** Each change scrolls to the summary and announces it. */
  submitCount: number;
  scrollViewRef: RefObject<ScreenScrollView | null>;
}

/** Lists a form's errors. It belongs first in the `Screen` that owns `scrollViewRef`. */
export function ErrorSummary({ errors, submitCount, scrollViewRef }: ErrorSummaryProps) {
  const { t } = useTranslation();
  const title = t('common.checkEntries');
  const hasErrors = errors.length > 0;

  const revealSummary = useEffectEvent(() => {
    if (!hasErrors) return;
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0 });
    const messages = errors.map((error) => error.message);
    AccessibilityInfo.announceForAccessibility([title, ...messages].join('. '));
  });
  // `errors` also changes during typing, which must keep the keyboard and the scroll position.
  useEffect(() => revealSummary(), [submitCount]);

  if (!hasErrors) return null;
  return (
    <Notice tone="error" title={title}>
      {errors.map((error, index) => (
        <ErrorRow key={index} {...error} />
      ))}
    </Notice>
  );
}

function ErrorRow({ message, onPress }: SummaryError) {
  const text = (
    <AppText variant="secondary" color="error" style={onPress ? styles.underlined : styles.error}>
      {message}
    </AppText>
  );
  if (!onPress) return text;
  return (
    <Touchable role="link" label={message} onPress={onPress} style={styles.pressableError}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  error: { paddingVertical: 4 },
  pressableError: { minHeight: 44, paddingVertical: 4, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
