import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import type { Lease } from '../../utils/case/leaseSchema';
import type { PositiveClaimResult } from '../../utils/claim/calculateClaim';
import { getDayAfterTerm } from '../../utils/claim/effectiveDate';
import { addMonthsToDate, type IsoDate } from '../../utils/dates/isoDate';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { describeTerminationMonths } from '../wizard/describeTerminationMonths';

/** Beyond this many months, at least two rate publications come before the send-by date. */
const DISTANT_MONTH_COUNT = 6;

interface SendByCardProps {
  lease: Lease;
  result: PositiveClaimResult;
  today: IsoDate;
  isSelfSent: boolean;
  onPress: () => void;
}

export function SendByCard({ lease, result, today, isSelfSent, onPress }: SendByCardProps) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormat();
  const { sendByDate, claim } = result;
  const isDistant = sendByDate > addMonthsToDate(today, DISTANT_MONTH_COUNT);
  const date = formatDate(sendByDate, isDistant ? 'long' : 'dayMonth');

  function getTitle() {
    if (isSelfSent)
      return t('wizard.result.lowerRentFrom', { date: formatDate(claim.effectiveDate) });
    return sendByDate === today
      ? t('wizard.result.sendToday')
      : t('wizard.result.sendBy', { date });
  }

  function getSubtitle() {
    if (claim.effectiveDate === lease.chosenEffectiveDate) return t('wizard.result.chosenDate');
    if (claim.effectiveDate === getDayAfterTerm(lease)) return t('wizard.result.termEnd');
    if (!lease.areTerminationDatesConfirmed) return t('wizard.result.assumedDates');
    return t('wizard.result.noticeTerms', {
      count: lease.noticeMonthCount,
      dates: describeTerminationMonths(t, language, lease.terminationMonths),
    });
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon={CalendarClock}
          title={getTitle()}
          subtitle={getSubtitle()}
          onPress={onPress}
          trailing={
            <View style={styles.chevron}>
              <Icon icon={ChevronRight} size={18} />
            </View>
          }
        />
      </RowCard>
      {isDistant && !isSelfSent && (
        <Notice tone="accent" text={t('wizard.result.distantDate', { date })} />
      )}
    </>
  );
}

// The chevron lines up with the breakdown's, which leaves the subtitle one line.
const styles = StyleSheet.create({ chevron: { marginLeft: -10 } });
