import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AddressFields, type AddressFieldsHandle } from '../../components/address/AddressFields';
import { ChoiceList, ChoiceRow } from '../../components/form/ChoiceList';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { FormSection } from '../../components/parties/FormSection';
import { LetterLanguageField } from '../../components/parties/LetterLanguageField';
import { CostsQuestion, DatesQuestion } from '../../components/parties/LocalQuestionFields';
import {
  listPartiesErrors,
  translateAnswerError,
  translateTenantError,
  type AddressName,
} from '../../components/parties/partiesErrors';
import { ResultChangeSheet } from '../../components/parties/ResultChangeSheet';
import { TenantFields, type TenantFieldsHandle } from '../../components/parties/TenantFields';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import { usePartiesForm } from '../../hooks/wizard/usePartiesForm';
import type { ScreenProps } from '../../navigation/Stack';
import type { LeaseProps } from '../../navigation/withLease';
import { getWizardHeaderProps } from '../../navigation/wizardNavigation';
import {
  findRentalLocality,
  recipientKinds,
  selectLetterLanguage,
} from '../../utils/wizard/partiesForm';

const addressVariants = {
  rentalAddress: 'rental',
  returnAddress: 'postal',
  landlord: 'named',
  propertyManager: 'named',
} as const;

export function PartiesScreen({ route, rentCase, lease }: ScreenProps<'Parties'> & LeaseProps) {
  const { t } = useTranslation();
  const { openNextStep } = useOpenWizard();
  const form = usePartiesForm(rentCase, lease, () => openNextStep(rentCase.id));
  const { values, errors, questions, changeValues } = form;
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const tenantFields = useRef<TenantFieldsHandle>(null);
  const addressFields = useRef<Partial<Record<AddressName, AddressFieldsHandle | null>>>({});
  const summaryErrors = listPartiesErrors(t, errors, values.tenantNames.length).map(
    ({ message, tenantIndex, address }) => ({
      message,
      onPress:
        tenantIndex === undefined
          ? address && (() => addressFields.current[address.name]?.focusField(address.field))
          : () => tenantFields.current?.focusName(tenantIndex),
    }),
  );

  const { isAddressRejected } = route.params;
  const recipientName = values.recipientKind === 'landlord' ? 'landlord' : 'propertyManager';
  const focusRecipient = useEffectEvent(() =>
    addressFields.current[recipientName]?.focusField('name'),
  );
  useEffect(() => {
    if (isAddressRejected) focusRecipient();
  }, [isAddressRejected]);

  function renderAddress(name: AddressName, hint?: string) {
    const label = t(`wizard.parties.${name}`);
    return (
      <FormSection title={label} hint={hint}>
        {isAddressRejected && name === recipientName && (
          <Notice tone="error" text={t('wizard.parties.addressRejected')} />
        )}
        <AddressFields
          ref={(handle) => void (addressFields.current[name] = handle)}
          label={label}
          variant={addressVariants[name]}
          values={values[name]}
          errors={errors[name]}
          onChange={(address) => changeValues({ [name]: address })}
        />
        {name === 'rentalAddress' && (
          <ChoiceRow
            role="checkbox"
            label={t('wizard.parties.hasReturnAddress')}
            isChecked={values.hasReturnAddress}
            onPress={() => changeValues({ hasReturnAddress: !values.hasReturnAddress })}
          />
        )}
      </FormSection>
    );
  }

  function submitParties() {
    Keyboard.dismiss();
    void form.submitParties();
  }

  return (
    <Screen
      header={<WizardHeader {...getWizardHeaderProps(rentCase, 'Parties')} />}
      title={t('wizard.parties.title')}
      scrollViewRef={scrollViewRef}
      gap={24}
      footer={<Button label={t('common.next')} onPress={submitParties} />}
    >
      <ErrorSummary
        errors={summaryErrors}
        submitCount={form.submitCount}
        scrollViewRef={scrollViewRef}
      />
      <TenantFields
        ref={tenantFields}
        names={values.tenantNames}
        errors={values.tenantNames.map((_, index) => translateTenantError(t, errors, index))}
        onChange={(tenantNames) => changeValues({ tenantNames })}
      />
      {renderAddress('rentalAddress')}
      {values.hasReturnAddress && renderAddress('returnAddress')}
      {questions.customaryMonths && (
        <DatesQuestion
          answers={values}
          onChange={changeValues}
          previewEffectiveDate={form.previewEffectiveDate}
          town={findRentalLocality(values)?.municipality ?? ''}
          customaryMonths={questions.customaryMonths}
          error={translateAnswerError(t, errors, 'datesAnswer')}
        />
      )}
      {questions.lucerneCostPercentPerYear !== null && (
        <CostsQuestion
          answers={values}
          onChange={changeValues}
          previewSavingCents={form.previewSavingCents}
          lucernePercentPerYear={questions.lucerneCostPercentPerYear}
          error={translateAnswerError(t, errors, 'costsAnswer')}
        />
      )}
      <FormSection title={t('wizard.parties.recipient')}>
        <ChoiceList
          label={t('wizard.parties.recipient')}
          choices={recipientKinds.map((value) => ({
            value,
            label: t(`wizard.parties.recipientKinds.${value}`),
          }))}
          value={values.recipientKind}
          onChange={(recipientKind) => changeValues({ recipientKind })}
        />
      </FormSection>
      {values.recipientKind !== 'landlord' &&
        renderAddress('propertyManager', t('wizard.parties.receivesLetter'))}
      {values.recipientKind !== 'propertyManager' &&
        renderAddress(
          'landlord',
          t(`wizard.parties.${values.recipientKind === 'both' ? 'namedOnly' : 'receivesLetter'}`),
        )}
      <LetterLanguageField
        value={selectLetterLanguage(values)}
        onChange={(chosenLanguage) => changeValues({ chosenLanguage })}
      />
      {form.resultChange && (
        <ResultChangeSheet
          change={form.resultChange}
          isSelfSent={rentCase.selfSentRequest !== null}
          onAccept={form.acceptChange}
          onClose={form.dismissChange}
        />
      )}
    </Screen>
  );
}
