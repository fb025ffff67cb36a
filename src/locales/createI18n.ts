// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../utils/language';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: {
      de: { translation: de },
      en: { translation: en },
      fr: { translation: fr },
      it: { translation: it },
    },
    // Native text is never parsed as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
