import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { formatCityLine } from '../../utils/address/formatAddress';
import { countDays, type IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateSavings, getAgreedRent } from '../../utils/progress/agreedRent';
import type { CaseSummary } from '../../utils/progress/caseSummary';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { StatusBadge } from './StatusBadge';
import { useCaseTitle } from './useCaseTitle';

interface CaseCardProps {
  summary: CaseSummary;
  today: IsoDate;
  /** The reminder that is due, shown beside the status. */
  reminderLabel?: string;
  onPress: () => void;
}

/** Returns the card's last line: the next deadline, or else the result. */
function useKeyFigure({ rentCase, nextDeadline }: CaseSummary, today: IsoDate) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (nextDeadline) {
    const label = t(`cases.deadlines.${nextDeadline.kind}`);
    const date = formatDate(nextDeadline.date, 'short');
    const dayCount = countDays(today, nextDeadline.date);
    if (dayCount < 0) return { label, value: date };
    const countdown = dayCount === 0 ? t('cases.today') : t('cases.days', { count: dayCount });
    return { label, value: `${date} · ${countdown}` };
  }
  const totalSavedCents = calculateSavings(rentCase, today)?.totalSavedCents;
  if (totalSavedCents) return { label: t('cases.savedSoFar'), value: formatChf(totalSavedCents) };
  const agreedRent = getAgreedRent(rentCase);
  return (
    agreedRent && {
      label: t('cases.newRentFrom'),
      value: formatDate(agreedRent.startDate, 'medium'),
    }
  );
}

export function CaseCard({ summary, today, reminderLabel, onPress }: CaseCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rentCase, status, nextDeadline, claimedSavingCents } = summary;
  const title = useCaseTitle(rentCase);
  const keyFigure = useKeyFigure(summary, today);
  const subtitle = [
    rentCase.parties && formatCityLine(rentCase.parties.rentalAddress),
    nextDeadline &&
      claimedSavingCents &&
      t('cases.perMonth', { amount: formatChf(claimedSavingCents) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const label = [
    title,
    subtitle,
    t(`cases.statuses.${status}.badge`),
    reminderLabel,
    keyFigure && `${keyFigure.label} ${keyFigure.value}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.topRow}>
          <View style={styles.badges}>
            <StatusBadge status={status} />
            {reminderLabel ? <Badge label={reminderLabel} tone="warning" icon={Bell} /> : null}
          </View>
          <Icon icon={ChevronRight} size={20} />
        </View>
        <AppText variant="section">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {keyFigure && (
        <View style={styles.footer}>
          <AppText variant="secondary" color="textSecondary">
            {keyFigure.label}
          </AppText>
          <AppText variant="secondary" weight="semibold">
            {keyFigure.value}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  body: { padding: spacing.cardPadding },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 10 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
