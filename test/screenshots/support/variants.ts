import type { Language } from '../../../src/utils/language';

/** Sizes and safe-area insets in points. */
const phones = {
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

function defineVariant(
  language: Language,
  width: keyof typeof phones,
  colorScheme: 'light' | 'dark',
  fontScale = 1,
) {
  return { language, colorScheme, fontScale, ...phones[width] };
}

export type Variant = ReturnType<typeof defineVariant>;

/** Each key is a Playwright project name. */
export const variants = {
  en: defineVariant('en', 390, 'light'),
  'en-dark': defineVariant('en', 390, 'dark'),
  de: defineVariant('de', 390, 'light'),
  'fr-dark': defineVariant('fr', 390, 'dark'),
  it: defineVariant('it', 390, 'light'),
  'de-320-dark': defineVariant('de', 320, 'dark'),
  'fr-320': defineVariant('fr', 320, 'light'),
  'de-320-large': defineVariant('de', 320, 'light', 2),
  'fr-large': defineVariant('fr', 390, 'light', 2),
};
