import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields, type AddressFieldsHandle } from '../../components/address/AddressFields';
import { listAddressErrors } from '../../components/address/addressErrors';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useAuthorityAddressForm } from '../../hooks/conciliation/useAuthorityAddressForm';
import type { RentCase } from '../../utils/case/caseSchema';
import type { SelectedAuthority } from '../../utils/case/conciliationSchema';
import { UnavailableScreen, withFiling, type FilingScreenProps } from './withFiling';

function AuthorityAddress({
  navigation,
  rentCase,
  filing,
}: FilingScreenProps<'ConciliationAddress'>) {
  if (!filing.authority) return <UnavailableScreen onBack={navigation.goBack} />;
  return (
    <AddressForm rentCase={rentCase} authority={filing.authority} onClose={navigation.goBack} />
  );
}

interface AddressFormProps {
  rentCase: RentCase;
  authority: SelectedAuthority;
  onClose: () => void;
}

function AddressForm({ rentCase, authority, onClose }: AddressFormProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const fieldsRef = useRef<AddressFieldsHandle>(null);
  const { values, changeValues, errors, submitCount, isSubmitting, submitAddress } =
    useAuthorityAddressForm(rentCase, authority, onClose);
  const label = t('conciliation.steps.authority');
  const summaryErrors = listAddressErrors(t, label, errors).map(({ field, message }) => ({
    message,
    onPress: () => fieldsRef.current?.focusField(field),
  }));
  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={onClose} />}
      title={t('conciliation.authority.correct')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitAddress} />}
      scrollViewRef={scrollViewRef}
    >
      <ErrorSummary
        errors={summaryErrors}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      <AddressFields
        ref={fieldsRef}
        label={label}
        variant="named"
        values={values}
        errors={errors}
        onChange={changeValues}
      />
    </Screen>
  );
}

export const AuthorityAddressScreen = withFiling(AuthorityAddress);
