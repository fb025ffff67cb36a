import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { minHeights, radii } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface InputBoxProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The bordered box that every input shares. */
export function InputBox({ isInvalid, isFocused = false, children }: InputBoxProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        (isFocused || isInvalid) && styles.highlighted,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

interface PickerBoxProps {
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  isInvalid: boolean;
}

/** An `InputBox` that displays the value chosen in a picker. */
export function PickerBox({ text, placeholder, icon, isInvalid }: PickerBoxProps) {
  const styles = useStyles();
  return (
    <InputBox isInvalid={isInvalid}>
      <AppText color={text ? 'text' : 'textSecondary'} style={styles.pickerText}>
        {text ?? placeholder}
      </AppText>
      <Icon icon={icon} size={20} />
    </InputBox>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: minHeights.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  highlighted: { borderWidth: 2, paddingHorizontal: 15, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  pickerText: { flex: 1, paddingVertical: 12 },
}));
