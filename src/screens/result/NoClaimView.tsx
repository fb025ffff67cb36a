import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import Equal from 'lucide-react-native/icons/equal';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { Breakdown } from '../../components/result/Breakdown';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { StatusView } from '../../components/ui/StatusView';
import { useFormat } from '../../locales/useFormat';
import type { LeaseProps } from '../../navigation/withLease';
import { closeWizard, getWizardHeaderProps } from '../../navigation/wizardNavigation';
import type { Lease } from '../../utils/case/leaseSchema';
import type { ClaimBasis } from '../../utils/claim/calculateCaseClaim';
import type { NoClaimResult } from '../../utils/claim/calculateClaim';
import { formatChf, formatRate } from '../../utils/format/formatNumbers';
import { provisions } from '../../utils/law/legalParameters';
import { RateAlertRow } from '../notifications/RateAlertRow';
import { StaleRateNotice } from '../officialData/StaleRateNotice';
import type { ResultTopic } from './ResultSheet';
import { ProvisionLink } from './SourceLinks';

const excludingProvisions = {
  stepped: provisions.steppedRent,
  fixedTerm: provisions.fixedTerm,
  subsidised: provisions.exemptHousing,
  luxury: provisions.exemptHousing,
  holiday: provisions.holidayLets,
};

interface NoClaimViewProps extends LeaseProps {
  basis: ClaimBasis;
  result: NoClaimResult;
  onChangeLease: (changes: Partial<Lease>) => void;
  onOpen: (topic: ResultTopic) => void;
}

function describeReason(t: TFunction, result: NoClaimResult, { baseRateBasisPoints }: Lease) {
  if (result.reason === 'leaseType') {
    const key = `wizard.noClaim.${result.leaseType}` as const;
    return { icon: FileText, title: t(`${key}.title`), text: t(`${key}.text`) };
  }
  if (result.reason !== 'rateNotLower') {
    const key = `wizard.noClaim.${result.reason}` as const;
    const amount = formatChf(result.savingWithoutCostsCents);
    return { icon: Scale, title: t(`${key}.title`), text: t(`${key}.text`, { amount }) };
  }
  const isHigher = result.currentRateBasisPoints > baseRateBasisPoints;
  const key = isHigher ? 'wizard.noClaim.rateHigher' : 'wizard.noClaim.rateUnchanged';
  const text = t(`${key}.text`, {
    baseRate: formatRate(baseRateBasisPoints),
    currentRate: formatRate(result.currentRateBasisPoints),
  });
  return { icon: isHigher ? TrendingUp : Equal, title: t(`${key}.title`), text };
}

export function NoClaimView({
  rentCase,
  lease,
  basis,
  result,
  onChangeLease,
  onOpen,
}: NoClaimViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const headerProps = getWizardHeaderProps(rentCase, 'Result');
  const date = formatDate(basis.officialData.rateCheckedDate, 'medium');
  const primaryButton =
    result.reason === 'costsExceedReduction' ? (
      <Button
        label={t('wizard.noClaim.claimWithoutCosts')}
        onPress={() => onChangeLease({ costPercentPerYear: 0, isCostRateConfirmed: true })}
      />
    ) : (
      <Button label={t('common.done')} onPress={() => closeWizard(rentCase)} />
    );
  return (
    <Screen
      header={<WizardHeader {...headerProps} />}
      footer={primaryButton}
      footnote={t('wizard.result.footnote', { date })}
    >
      {!rentCase.selfSentRequest && <StaleRateNotice />}
      <StatusView {...describeReason(t, result, lease)} />
      {result.reason === 'leaseType' && (
        <Notice
          tone="accent"
          icon={Lightbulb}
          title={t('wizard.noClaim.adviceTitle')}
          text={t(`wizard.noClaim.${result.leaseType}.advice`)}
        >
          <ProvisionLink provision={excludingProvisions[result.leaseType]} />
        </Notice>
      )}
      {'figures' in result && <Breakdown figures={result.figures} onOpen={onOpen} />}
      <RowCard>
        <RateAlertRow />
      </RowCard>
      <Button
        variant="plain"
        label={t('wizard.result.changeEntries')}
        onPress={headerProps.onBack}
      />
    </Screen>
  );
}
