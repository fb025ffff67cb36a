import { useTranslation } from 'react-i18next';
import type { FilingPartiesValues } from '../../utils/conciliation/filingPartiesForm';
import { ChoiceList } from '../form/ChoiceList';
import { Field } from '../form/Field';
import { RowCard } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

interface NonSigningTenantChoiceProps {
  tenantNames: string[];
  values: FilingPartiesValues;
  onChange: (changes: Partial<FilingPartiesValues>) => void;
}

export function NonSigningTenantChoice({
  tenantNames,
  values,
  onChange,
}: NonSigningTenantChoiceProps) {
  const { t } = useTranslation();
  const label = t('conciliation.parties.nonSigningTenant');
  const choices = [
    ...tenantNames.map((name, index) => ({ value: index, label: name })),
    { value: null, label: t('conciliation.parties.someoneElse') },
  ];

  function chooseTenant(nonSigningIndex: number | null) {
    const name = nonSigningIndex === null ? '' : (tenantNames[nonSigningIndex] ?? '');
    onChange({ nonSigningIndex, nonSigningAddress: { ...values.nonSigningAddress, name } });
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          title={t('conciliation.parties.hasNonSigningTenant')}
          value={values.hasNonSigningTenant}
          onChange={(hasNonSigningTenant) => onChange({ hasNonSigningTenant })}
        />
      </RowCard>
      {values.hasNonSigningTenant && (
        <Field label={label} hint={t('conciliation.parties.nonSigningHint')}>
          {/* A sole tenant is the claimant, so only someone else can refuse. */}
          {tenantNames.length > 1 && (
            <ChoiceList<number | null>
              label={label}
              choices={choices}
              value={values.nonSigningIndex}
              onChange={chooseTenant}
            />
          )}
        </Field>
      )}
    </>
  );
}
