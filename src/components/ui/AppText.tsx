import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import {
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';
import { useColors } from '../../theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures in columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight = textVariants[variant].weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { fontSize, lineHeight, letterSpacing, maxScale } = textVariants[variant];
  // Android ignores soft hyphens unless hyphenation is enabled.
  const hasSoftHyphen =
    typeof textProps.children === 'string' && textProps.children.includes('\u00ad');
  return (
    <Text
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScale}
      android_hyphenationFrequency={variant === 'title' || hasSoftHyphen ? 'normal' : 'none'}
      {...textProps}
      style={[
        {
          fontSize,
          lineHeight,
          letterSpacing,
          fontFamily: fontFamilies[weight],
          color: colors[color],
          textAlign: align,
          flexShrink: 1,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
