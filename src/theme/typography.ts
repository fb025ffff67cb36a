export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Display sizes grow less than body text, as in the platforms' own type scales. */
  maxScale: number;
}

export const textVariants = {
  amount: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2, weight: 'bold', maxScale: 1 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold', maxScale: 1.3 },
  section: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: -0.1, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular', maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof textVariants;
