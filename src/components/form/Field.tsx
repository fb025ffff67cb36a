import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translated message that names the cause. */
  error?: string;
}

/** The label above an input, and its error and hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
      {children}
      {error ? <FieldError text={error} /> : null}
      {hint ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ text }: { text: string }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View aria-live="polite" style={styles.error}>
      <View style={{ paddingTop: isTextLarge ? 10 : 2 }}>
        <Icon icon={CircleAlert} color="error" size={16} />
      </View>
      <AppText variant="secondary" weight="medium" color="error">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
});
