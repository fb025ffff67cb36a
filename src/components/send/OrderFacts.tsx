import { useTranslation } from 'react-i18next';
import { RowCard } from '../ui/Card';
import { ValueRow } from '../ui/ValueRow';

/**
 * Answers the two questions of every unpaid state. With `isPaymentPossible`, a payment page
 * exists, so the phone cannot rule out that it was paid.
 */
export function OrderFacts({ isPaymentPossible }: { isPaymentPossible: boolean }) {
  const { t } = useTranslation();
  const state = isPaymentPossible ? 'unconfirmed' : 'unpaid';
  return (
    <RowCard>
      <ValueRow label={t('send.facts.payment')} value={t(`send.facts.${state}.payment`)} />
      <ValueRow label={t('send.facts.letter')} value={t(`send.facts.${state}.letter`)} />
    </RowCard>
  );
}
