export const languages = ['de', 'fr', 'it', 'en'] as const;
export type Language = (typeof languages)[number];

/** Languages in which a letter is mailed. English exists only as a translation to read. */
export const letterLanguages = ['de', 'fr', 'it'] as const;
export type LetterLanguage = (typeof letterLanguages)[number];

/** Each language's name in that language. */
export const languageNames: Record<Language, string> = {
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  en: 'English',
};

/** Returns the first supported entry of `languageCodes`. Romansh selects German. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  for (const languageCode of languageCodes) {
    if (languageCode === 'rm' || languageCode === 'gsw') return 'de';
    const language = languages.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return 'en';
}
