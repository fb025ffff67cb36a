import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { Breakdown } from '../../components/result/Breakdown';
import { ClaimDetails } from '../../components/result/ClaimDetails';
import { SavingHero } from '../../components/result/SavingHero';
import { SendByCard } from '../../components/result/SendByCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import { useFormat } from '../../locales/useFormat';
import { navigationRef } from '../../navigation/Stack';
import type { LeaseProps } from '../../navigation/withLease';
import { getWizardHeaderProps } from '../../navigation/wizardNavigation';
import type { ClaimBasis } from '../../utils/claim/calculateCaseClaim';
import type { PositiveClaimResult } from '../../utils/claim/calculateClaim';
import { formatChf } from '../../utils/format/formatNumbers';
import { calculateRequestPriceCents } from '../../utils/prices';
import { StaleRateNotice } from '../officialData/StaleRateNotice';
import type { ResultTopic } from './ResultSheet';

interface ClaimViewProps extends LeaseProps {
  basis: ClaimBasis;
  result: PositiveClaimResult;
  onOpen: (topic: ResultTopic) => void;
}

export function ClaimView({ rentCase, lease, basis, result, onOpen }: ClaimViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { openNextStep } = useOpenWizard();
  const { claim, savingWithoutCostsCents } = result;
  const isSelfSent = rentCase.selfSentRequest !== null;
  const priceCents = calculateRequestPriceCents(claim.monthlySavingCents);
  const price = formatChf(priceCents);
  const date = formatDate(basis.officialData.rateCheckedDate, 'medium');
  const withoutCostsText =
    savingWithoutCostsCents > claim.monthlySavingCents
      ? `${t('wizard.result.withoutCosts', { amount: formatChf(savingWithoutCostsCents) })} `
      : '';
  return (
    <Screen
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Result')} />}
      title={t(isSelfSent ? 'wizard.result.selfSentTitle' : 'wizard.result.title')}
      footer={
        <Button
          label={isSelfSent ? t('common.next') : t('wizard.result.submit', { price })}
          onPress={() => openNextStep(rentCase.id)}
        />
      }
      footnote={t('wizard.result.footnote', { date })}
    >
      {isSelfSent ? (
        <Notice
          tone="accent"
          text={t('wizard.result.selfSentText', { date: formatDate(basis.today) })}
        />
      ) : (
        <StaleRateNotice />
      )}
      <SavingHero claim={claim} />
      <Breakdown figures={claim} onOpen={onOpen} />
      <SendByCard
        lease={lease}
        result={result}
        today={basis.today}
        isSelfSent={isSelfSent}
        onPress={() => onOpen('dates')}
      />
      <Touchable
        label={withoutCostsText + t('wizard.result.defencesLink')}
        hitSlop={12}
        onPress={() => onOpen('defences')}
      >
        <AppText variant="secondary" color="textSecondary">
          {withoutCostsText}
          <AppText variant="secondary" weight="semibold" color="accent">
            {t('wizard.result.defencesLink')}
          </AppText>
        </AppText>
      </Touchable>
      <ClaimDetails
        claim={claim}
        priceCents={isSelfSent ? null : priceCents}
        rateCheckedDate={basis.officialData.rateCheckedDate}
        onOpenDefences={() => onOpen('defences')}
        onOpenSources={() => navigationRef.navigate('Sources')}
      />
    </Screen>
  );
}
