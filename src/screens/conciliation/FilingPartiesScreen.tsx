import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AddressFields, type AddressFieldsHandle } from '../../components/address/AddressFields';
import { listAddressErrors } from '../../components/address/addressErrors';
import { NonSigningTenantChoice } from '../../components/conciliation/NonSigningTenantChoice';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { LinkButton } from '../../components/ui/LinkButton';
import { useFilingPartiesForm } from '../../hooks/conciliation/useFilingPartiesForm';
import { createAddressValues } from '../../utils/address/addressForm';
import type { NamedAddress } from '../../utils/address/addressSchema';
import type { PhoneNumberError } from '../../utils/conciliation/filingPartiesForm';
import { withFiling, type FilingScreenProps } from './withFiling';

function FilingParties({ navigation, rentCase, filing }: FilingScreenProps<'ConciliationParties'>) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const phoneRef = useRef<TextInput>(null);
  const landlordRef = useRef<AddressFieldsHandle>(null);
  const tenantRef = useRef<AddressFieldsHandle>(null);
  const { values, changeValues, errors, submitCount, isSubmitting, submitParties } =
    useFilingPartiesForm(rentCase, filing, navigation.goBack);
  const { tenantNames, propertyManager, landlord } = filing.terms.parties;

  const landlordLabel = t('conciliation.parties.landlord');
  const tenantLabel = t('conciliation.parties.nonSigningTenant');
  const phoneErrorCode = errors.phoneNumber?.message as PhoneNumberError | undefined;
  const phoneError = phoneErrorCode && t(`conciliation.parties.${phoneErrorCode}`);
  const summaryErrors = [
    ...(phoneError ? [{ message: phoneError, onPress: () => phoneRef.current?.focus() }] : []),
    ...listAddressErrors(t, landlordLabel, errors.landlord).map(({ field, message }) => ({
      message,
      onPress: () => landlordRef.current?.focusField(field),
    })),
    ...listAddressErrors(t, tenantLabel, errors.nonSigningAddress).map(({ field, message }) => ({
      message,
      onPress: () => tenantRef.current?.focusField(field),
    })),
  ];

  function copyManagerAddress(manager: NamedAddress) {
    const address = { ...manager, name: values.landlord.name, careOf: manager.name };
    changeValues({ landlord: createAddressValues(address) });
  }

  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.parties.title')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitParties} />}
      scrollViewRef={scrollViewRef}
      gap={20}
    >
      <ErrorSummary
        errors={summaryErrors}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      <TextField
        ref={phoneRef}
        label={t('conciliation.parties.phoneNumber')}
        hint={t('conciliation.parties.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        value={values.phoneNumber}
        error={phoneError}
        onChangeText={(phoneNumber) => changeValues({ phoneNumber })}
      />
      <View>
        <AppText variant="section">{landlordLabel}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('conciliation.parties.landlordHint')}
        </AppText>
        {propertyManager && !landlord && (
          <LinkButton
            variant="secondary"
            label={t('conciliation.parties.useManagerAddress')}
            onPress={() => copyManagerAddress(propertyManager)}
          />
        )}
      </View>
      <AddressFields
        ref={landlordRef}
        label={landlordLabel}
        variant="named"
        values={values.landlord}
        errors={errors.landlord}
        onChange={(address) => changeValues({ landlord: address })}
      />
      <NonSigningTenantChoice tenantNames={tenantNames} values={values} onChange={changeValues} />
      {values.hasNonSigningTenant && (
        <AddressFields
          ref={tenantRef}
          label={tenantLabel}
          variant="named"
          values={values.nonSigningAddress}
          errors={errors.nonSigningAddress}
          onChange={(nonSigningAddress) => changeValues({ nonSigningAddress })}
        />
      )}
    </Screen>
  );
}

export const FilingPartiesScreen = withFiling(FilingParties);
