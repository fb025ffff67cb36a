import { useTranslation } from 'react-i18next';
import { formatAmount, formatChf } from '../../utils/format/formatNumbers';
import type { OrderPrice } from '../../utils/prices';
import { RowCard } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

export function PriceCard({ price }: { price: OrderPrice }) {
  const { t } = useTranslation();
  return (
    <RowCard>
      <ValueRow label={t('send.preview.letterPrice')} value={formatAmount(price.letterCents)} />
      {price.registeredMailCents > 0 && (
        <ValueRow
          label={t('send.preview.registered')}
          value={formatAmount(price.registeredMailCents)}
        />
      )}
      <ValueRow label={t('send.preview.total')} value={formatChf(price.totalCents)} isEmphasized />
    </RowCard>
  );
}
