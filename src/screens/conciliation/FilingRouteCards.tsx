import type { TFunction } from 'i18next';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteCard } from '../../components/conciliation/RouteCard';
import { Button } from '../../components/ui/Button';
import { useToday } from '../../hooks/app/useToday';
import { useDownloadWord } from '../../hooks/conciliation/useDownloadWord';
import { useFormat } from '../../locales/useFormat';
import {
  findMailingRestriction,
  listMissingDetails,
  listMissingItems,
  type MissingItem,
} from '../../utils/conciliation/filingRules';
import { getFilingSignatures } from '../../utils/conciliation/filingSignatures';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateOrderPrice } from '../../utils/prices';
import type { FilingScreenProps } from './withFiling';

export const stepRoutes = {
  authority: 'ConciliationAuthority',
  parties: 'ConciliationParties',
  enclosures: 'ConciliationPhotos',
} as const;

function describeMissingItems(t: TFunction, missingItems: MissingItem[]): string | null {
  if (missingItems.length === 0) return null;
  const items = missingItems.map((item) => t(`conciliation.missing.${item}`)).join(', ');
  return t('conciliation.missing.list', { items });
}

export function PrintRouteCard({
  navigation,
  rentCase,
  filing,
  isRecommended,
  children,
}: FilingScreenProps<'Conciliation'> & { isRecommended: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const { downloadWord, isDownloading } = useDownloadWord(rentCase);
  const missingDetails = listMissingDetails(filing);

  /** Leads to the first missing detail instead of being disabled. */
  function getNextRoute() {
    if (!filing.authority?.isAddressConfirmed) return stepRoutes.authority;
    return missingDetails.length > 0 ? stepRoutes.parties : 'ConciliationPrint';
  }

  return (
    <RouteCard
      icon={Printer}
      badge={isRecommended ? t('conciliation.routes.recommended') : undefined}
      title={t('conciliation.routes.printTitle')}
      price={t('conciliation.routes.free')}
      text={t('conciliation.routes.printText')}
      obstacle={describeMissingItems(t, missingDetails)}
    >
      <Button
        label={t('conciliation.routes.print')}
        onPress={() => navigation.navigate(getNextRoute(), { caseId: rentCase.id })}
      />
      <Button
        variant="secondary"
        icon={FileDown}
        label={t('conciliation.routes.word')}
        isLoading={isDownloading}
        onPress={downloadWord}
      />
      {children}
    </RouteCard>
  );
}

export function MailRouteCard({
  navigation,
  rentCase,
  filing,
  deadlines,
}: FilingScreenProps<'Conciliation'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const restriction = findMailingRestriction(filing, deadlines, useToday());
  const obstacle = restriction
    ? t(`conciliation.restrictions.${restriction}`, {
        firstDate: formatDate(deadlines.firstFilingDate),
      })
    : describeMissingItems(t, listMissingItems(filing));
  const price = calculateOrderPrice({
    letterKind: 'conciliation',
    isRegistered: true,
    monthlySavingCents: 0,
  });

  function openNextStep() {
    const caseId = rentCase.id;
    if (getFilingSignatures(rentCase).includes(null))
      navigation.navigate('ConciliationSignatures', { caseId });
    else navigation.navigate('Preview', { caseId, letterKind: 'conciliation' });
  }

  return (
    <RouteCard
      icon={Send}
      title={t('conciliation.routes.mailTitle')}
      price={t('conciliation.routes.mailPrice', {
        letterPrice: formatChf(price.letterCents),
        registeredPrice: formatChf(price.registeredMailCents),
      })}
      text={t('conciliation.routes.mailText')}
      obstacle={obstacle}
    >
      <Button
        variant="secondary"
        label={t('send.preview.pay', { amount: formatChf(price.totalCents) })}
        isDisabled={obstacle !== null}
        onPress={openNextStep}
      />
    </RouteCard>
  );
}
