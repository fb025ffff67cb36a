import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Screen } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { navigationRef } from '../../navigation/Stack';
import type { LeaseProps } from '../../navigation/withLease';
import { getWizardHeaderProps } from '../../navigation/wizardNavigation';
import type { Lease } from '../../utils/case/leaseSchema';
import { formatRate } from '../../utils/format/formatNumbers';

interface RateConfirmationViewProps extends LeaseProps {
  alternativeRates: number[];
  onChangeLease: (changes: Partial<Lease>) => void;
}

export function RateConfirmationView({
  rentCase,
  lease,
  alternativeRates,
  onChangeLease,
}: RateConfirmationViewProps) {
  const { t } = useTranslation();
  const prefilledRate = lease.baseRateBasisPoints;
  const [rate, setRate] = useState(prefilledRate);
  const title = t('wizard.result.confirmRate.title');
  return (
    <Screen
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Result')} />}
      title={title}
      introduction={t('wizard.result.confirmRate.text', { rate: formatRate(prefilledRate) })}
      footer={
        <Button
          label={t('wizard.result.confirmRate.submit', { rate: formatRate(rate) })}
          onPress={() => onChangeLease({ baseRateBasisPoints: rate, isBaseRateConfirmed: true })}
        />
      }
    >
      <ChoiceList
        label={title}
        choices={[prefilledRate, ...alternativeRates].map((value, index) => ({
          value,
          label: formatRate(value),
          description: t(`wizard.result.confirmRate.${index === 0 ? 'prefilled' : 'alternative'}`),
        }))}
        value={rate}
        onChange={setRate}
      />
      <LinkButton
        icon={CircleHelp}
        label={t('wizard.lease.help')}
        onPress={() => navigationRef.navigate('LeaseHelp')}
      />
    </Screen>
  );
}
