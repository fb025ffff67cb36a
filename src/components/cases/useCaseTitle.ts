import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { formatStreetLine } from '../../utils/address/formatAddress';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatCompactChf } from '../../utils/format/formatNumbers';

/** Names a case by its street or, until it has one, by what the tenant has entered. */
export function useCaseTitle({ parties, selfSentRequest, lease }: RentCase): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (parties) return formatStreetLine(parties.rentalAddress);
  if (selfSentRequest) {
    return t('cases.untitledSelfSent', { date: formatDate(selfSentRequest.sentDate, 'dayMonth') });
  }
  if (lease) return t('cases.untitledLease', { rent: formatCompactChf(lease.netRentCents) });
  return t('cases.untitled');
}
