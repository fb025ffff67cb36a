import type { IsoDate } from '../dates/isoDate';
import type { Language } from '../language';

interface Statute {
  /** The number in the Classified Compilation (SR). */
  systematicNumber: string;
  /** The date of the version that the app applies. */
  asOfDate: IsoDate;
  abbreviations: Record<Language, string>;
  fedlexPath: string;
  hasEnglishTranslation: boolean;
}

export const statutes = {
  OR: {
    systematicNumber: '220',
    asOfDate: '2026-01-01',
    abbreviations: { de: 'OR', fr: 'CO', it: 'CO', en: 'CO' },
    fedlexPath: '27/317_321_377',
    hasEnglishTranslation: true,
  },
  VMWG: {
    systematicNumber: '221.213.11',
    asOfDate: '2025-10-01',
    abbreviations: { de: 'VMWG', fr: 'OBLF', it: 'OLAL', en: 'VMWG' },
    fedlexPath: '1990/835_835_835',
    hasEnglishTranslation: false,
  },
  ZPO: {
    systematicNumber: '272',
    asOfDate: '2026-07-01',
    abbreviations: { de: 'ZPO', fr: 'CPC', it: 'CPC', en: 'CPC' },
    fedlexPath: '2010/262',
    hasEnglishTranslation: true,
  },
} as const satisfies Record<string, Statute>;
export type Act = keyof typeof statutes;

export interface Provision {
  act: Act;
  /** The article's number with its letter suffix: `270a`. */
  article: string;
}

/** `Art. 13 VMWG` in German, `art. 13 OBLF` in French. */
export function formatCitation({ act, article }: Provision, language: Language): string {
  const prefix = language === 'fr' || language === 'it' ? 'art.' : 'Art.';
  return [prefix, article, statutes[act].abbreviations[language]].join('\u00a0');
}

/** Returns the act's page on Fedlex, in German where no English translation exists. */
export function getStatuteUrl(act: Act, language: Language): string {
  const { fedlexPath, hasEnglishTranslation } = statutes[act];
  const pageLanguage = language === 'en' && !hasEnglishTranslation ? 'de' : language;
  return `https://www.fedlex.admin.ch/eli/cc/${fedlexPath}/${pageLanguage}`;
}

export function getProvisionUrl({ act, article }: Provision, language: Language): string {
  return `${getStatuteUrl(act, language)}#art_${article.replace(/[a-z]$/, '_$&')}`;
}
