import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { Lease } from '../../utils/case/leaseSchema';
import { formatChf, formatRate } from '../../utils/format/formatNumbers';
import { RowCard } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

/** The values on which a check rests. */
export function LeaseCard({ lease }: { lease: Lease }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <RowCard>
      <ValueRow label={t('cases.detail.lease.netRent')} value={formatChf(lease.netRentCents)} />
      <ValueRow
        label={t('cases.detail.lease.lastAdjustment')}
        value={formatDate(lease.lastAdjustmentDate, 'medium')}
      />
      <ValueRow
        label={t('cases.detail.lease.baseRate')}
        value={formatRate(lease.baseRateBasisPoints)}
      />
    </RowCard>
  );
}
