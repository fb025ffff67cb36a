import type { Language } from '../language';

/** BWO has no English version of its table. */
const rateTablePaths: Record<Language, string> = {
  de: 'de/entwicklung-referenzzinssatz-und-durchschnittszinssatz',
  fr: 'fr/evolution-du-taux-de-reference-et-du-taux-dinteret-moyen',
  it: 'it/evoluzione-del-tasso-ipotecario-di-riferimento-e-del-tasso-dinteresse-medio',
  en: 'de/entwicklung-referenzzinssatz-und-durchschnittszinssatz',
};

export function getRateTableUrl(language: Language): string {
  return `https://www.bwo.admin.ch/${rateTablePaths[language]}`;
}

export const CPI_TABLE_URL = 'https://www.bfs.admin.ch/asset/de/cc-d-05.02.08';
export const AUTHORITY_LIST_URL = 'https://www.bwo.admin.ch/de/schlichtungsverfahren';

/** The two registers behind `postcodes.json`, which is too large to load for its credits alone. */
export const postcodeDirectory = {
  url: 'https://www.swisstopo.admin.ch/de/amtliches-ortschaftenverzeichnis',
  editionYear: '2026',
} as const;
export const municipalityRegister = {
  url: 'https://www.agvchapp.bfs.admin.ch/de',
  asOfDate: '2026-01-01',
} as const;
