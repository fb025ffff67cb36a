import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate, YearMonth } from '../dates/isoDate';
import type { Language } from '../language';

const locales = { de, fr, it, en: enGB };

const patternsAfterDay = {
  /** 1 May 2027 */
  long: 'MMMM yyyy',
  /** 1 Dec 2026 */
  medium: 'MMM yyyy',
  /** 26 January */
  dayMonth: 'MMMM',
  /** 26 Jan */
  short: 'MMM',
};
export type DateStyle = keyof typeof patternsAfterDay;

function formatDayOfMonth(day: number, language: Language): string {
  if (language === 'de') return `${day}.`;
  if (day === 1 && language === 'fr') return '1er';
  if (day === 1 && language === 'it') return '1°';
  return String(day);
}

/** A no-break space keeps the day on the same line as its month. */
export function formatDate(date: IsoDate, language: Language, style: DateStyle = 'long'): string {
  const localDate = parseISO(date);
  const rest = format(localDate, patternsAfterDay[style], { locale: locales[language] });
  return `${formatDayOfMonth(localDate.getDate(), language)}\u00a0${rest}`;
}

export function formatMonth(
  month: YearMonth,
  language: Language,
  style: 'long' | 'medium' = 'long',
): string {
  return format(parseISO(month), patternsAfterDay[style], { locale: locales[language] });
}

/** `monthNumber` is 1 for January. */
export function formatMonthName(
  monthNumber: number,
  language: Language,
  style: 'dayMonth' | 'short' = 'dayMonth',
): string {
  return format(new Date(2000, monthNumber - 1), patternsAfterDay[style], {
    locale: locales[language],
  });
}
