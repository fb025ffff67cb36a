import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateSavings, getAgreedRent } from '../../utils/progress/agreedRent';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ValueRow } from '../ui/ValueRow';

/** When to change the standing order, and what the lower rent has saved. */
export function AgreedRentCard({ rentCase, today }: { rentCase: RentCase; today: IsoDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const agreedRent = getAgreedRent(rentCase);
  const savings = calculateSavings(rentCase, today);
  if (!agreedRent) return null;
  const phase = today < agreedRent.startDate ? 'before' : 'after';
  return (
    <RowCard>
      <ListRow
        icon={Repeat}
        tone="success"
        title={t(`cases.detail.standingOrder.${phase}.title`)}
        subtitle={t(`cases.detail.standingOrder.${phase}.text`, {
          date: formatDate(agreedRent.startDate),
        })}
      />
      {savings && (
        <ValueRow
          label={t('cases.detail.savedPerYear')}
          value={formatChf(12 * savings.monthlySavingCents)}
        />
      )}
      {savings && (
        <ValueRow
          label={t('cases.savedSoFar')}
          value={formatChf(savings.totalSavedCents)}
          valueColor="success"
          isEmphasized
        />
      )}
    </RowCard>
  );
}
