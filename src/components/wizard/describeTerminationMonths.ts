import type { TFunction } from 'i18next';
import { allMonths } from '../../utils/claim/effectiveDate';
import { formatMonthName } from '../../utils/format/formatDates';
import type { Language } from '../../utils/language';

const DECEMBER = 12;
const MAX_FULL_NAME_COUNT = 4;

/** `End of March, June or September` */
export function describeTerminationMonths(
  t: TFunction,
  language: Language,
  months: number[],
): string {
  const missingMonths = allMonths.filter((month) => !months.includes(month));
  if (missingMonths.length === 0) return t('wizard.dates.anyMonthEnd');
  if (missingMonths[0] === DECEMBER) return t('wizard.dates.exceptDecember');
  const style = months.length > MAX_FULL_NAME_COUNT ? 'short' : 'dayMonth';
  const names = months.map((month) => formatMonthName(month, language, style));
  const parts = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean);
  return t('wizard.dates.monthEnds', { months: parts.join(` ${t('wizard.or')} `) });
}
