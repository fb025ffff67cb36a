import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate, YearMonth } from '../utils/dates/isoDate';
import { formatDate, formatMonth, type DateStyle } from '../utils/format/formatDates';
import { selectLanguage } from '../utils/language';

/** Returns the interface language and the date formatters bound to it. */
export function useFormat() {
  const language = selectLanguage([useTranslation().i18n.language]);
  return useMemo(
    () => ({
      language,
      formatDate: (date: IsoDate, style?: DateStyle) => formatDate(date, language, style),
      formatMonth: (month: YearMonth, style?: 'long' | 'medium') =>
        formatMonth(month, language, style),
    }),
    [language],
  );
}
