import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leaseTypes, type LeaseType } from '../../utils/case/leaseSchema';
import { legalParameters } from '../../utils/law/legalParameters';
import { ChoiceList } from '../form/ChoiceList';
import { Sheet } from '../layout/Sheet';
import { RowCard } from '../ui/Card';
import { SummaryRow } from '../ui/SummaryRow';

interface LeaseTypeFieldProps {
  value: LeaseType;
  onChange: (leaseType: LeaseType) => void;
}

export function LeaseTypeField({ value, onChange }: LeaseTypeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('wizard.lease.leaseType');
  const yearCount = legalParameters.minIndexedTermYearCount.value;

  function selectType(leaseType: LeaseType) {
    setIsOpen(false);
    onChange(leaseType);
  }

  return (
    <>
      <RowCard>
        <SummaryRow
          label={label}
          value={t(`wizard.leaseTypes.${value}.name`)}
          onChange={() => setIsOpen(true)}
        />
      </RowCard>
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChoiceList
          label={label}
          choices={leaseTypes.map((leaseType) => ({
            value: leaseType,
            label: t(`wizard.leaseTypes.${leaseType}.name`),
            description: t(`wizard.leaseTypes.${leaseType}.description`, { yearCount }),
          }))}
          value={value}
          onChange={selectType}
        />
      </Sheet>
    </>
  );
}
