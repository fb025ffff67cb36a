import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontFamilies, textVariants } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { AppText } from '../ui/AppText';
import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit before the text, such as `CHF`. */
  prefix?: string;
  /** A unit after the text, such as `%`. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  onFocus,
  onBlur,
  accessibilityLabel = label,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox isInvalid={Boolean(error)} isFocused={isFocused}>
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          // iOS shows this button above a number pad, and its default label is always English.
          inputAccessoryViewButtonLabel={t(
            inputProps.enterKeyHint === 'next' ? 'common.next' : 'common.done',
          )}
          maxFontSizeMultiplier={textVariants.body.maxScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    // `InputBox` draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
