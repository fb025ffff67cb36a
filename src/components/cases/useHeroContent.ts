import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { getCaseDeadlines } from '../../utils/case/caseDeadlines';
import { countDays, type IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateSavings, getAgreedRent } from '../../utils/progress/agreedRent';
import type { CaseSummary, NextDeadline } from '../../utils/progress/caseSummary';

interface HeroContent {
  label: string;
  headline: string;
  /** A countdown or an amount, which is set larger than words. */
  isFigure: boolean;
  elapsedFraction?: number;
  dateText?: string;
  amountText?: string;
}

/** Words the one fact that matters most now: a countdown, an amount, or else the status. */
export function useHeroContent(summary: CaseSummary, today: IsoDate): HeroContent {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { rentCase, status, nextDeadline, claimedSavingCents } = summary;

  function formatDateText(
    key: 'due' | 'dueProvisional' | 'by' | 'on' | 'sendBy' | 'deadline' | 'safeDateWas' | 'from',
    date: IsoDate,
  ) {
    return t(`cases.detail.hero.${key}`, { date: formatDate(date, 'medium') });
  }

  function describeCountdown(kind: 'response' | 'filing' | 'hearing', deadline: NextDeadline) {
    const { date, startDate } = deadline;
    const dayCount = countDays(today, date);
    const isProvisional = getCaseDeadlines(rentCase)?.isResponseDeadlineProvisional;
    const dateKeys = {
      response: isProvisional ? 'dueProvisional' : 'due',
      filing: 'by',
      hearing: 'on',
    } as const;
    const dueToday = t(kind === 'hearing' ? 'cases.today' : 'cases.detail.hero.lastDay');
    return {
      label: t(`cases.detail.hero.${kind}`),
      headline: dayCount > 0 ? t('cases.detail.hero.daysLeft', { count: dayCount }) : dueToday,
      isFigure: true,
      elapsedFraction: startDate
        ? countDays(startDate, today) / Math.max(countDays(startDate, date), 1)
        : undefined,
      dateText: formatDateText(dateKeys[kind], date),
    };
  }

  const agreedRent = getAgreedRent(rentCase);
  if (agreedRent) {
    const savingCents = calculateSavings(rentCase, today)?.monthlySavingCents;
    return {
      label: t('cases.detail.hero.newRent'),
      headline: formatChf(agreedRent.newRentCents),
      isFigure: true,
      dateText: formatDateText('from', agreedRent.startDate),
      amountText: savingCents
        ? t('cases.detail.hero.savedPerMonth', { amount: formatChf(savingCents) })
        : undefined,
    };
  }

  const statusContent = {
    label: t('cases.detail.hero.request'),
    headline: t(`cases.statuses.${status}.badge`),
    isFigure: false,
    amountText: claimedSavingCents
      ? t('cases.perMonth', { amount: formatChf(claimedSavingCents) })
      : undefined,
  };
  if (!nextDeadline || status === 'queued') return statusContent;
  if (status === 'filingQueued') {
    return { ...statusContent, dateText: formatDateText('deadline', nextDeadline.date) };
  }
  if (status === 'filingLate') {
    return {
      ...statusContent,
      label: statusContent.headline,
      headline: t('cases.detail.hero.postToday'),
      dateText: formatDateText('safeDateWas', nextDeadline.date),
    };
  }
  if (nextDeadline.kind !== 'sendBy') {
    return { ...statusContent, ...describeCountdown(nextDeadline.kind, nextDeadline) };
  }
  const dateText = formatDateText('sendBy', nextDeadline.date);
  if (status !== 'draft' || !claimedSavingCents) return { ...statusContent, dateText };
  const headline = formatChf(claimedSavingCents);
  return { label: t('cases.detail.hero.saving'), headline, isFigure: true, dateText };
}
