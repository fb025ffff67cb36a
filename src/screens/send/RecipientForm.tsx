import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields, type AddressFieldsHandle } from '../../components/address/AddressFields';
import { listAddressErrors } from '../../components/address/addressErrors';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { Header } from '../../components/layout/Header';
import { Screen, type ScreenScrollView } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useRecipientForm, type RecipientFormOptions } from '../../hooks/send/useRecipientForm';

interface RecipientFormProps extends RecipientFormOptions {
  /** Names the recipient in the header and in the fields' accessibility labels. */
  label: string;
  introduction?: string;
  onClose: () => void;
}

/** A whole screen that corrects the address in the envelope's window. */
export function RecipientForm({ label, introduction, onClose, ...options }: RecipientFormProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const fieldsRef = useRef<AddressFieldsHandle>(null);
  const { values, changeValues, errors, submitCount, isSubmitting, submitAddress } =
    useRecipientForm(options, onClose);
  const summaryErrors = listAddressErrors(t, label, errors).map(({ field, message }) => ({
    message,
    onPress: () => fieldsRef.current?.focusField(field),
  }));
  return (
    <Screen
      header={<Header title={label} onBack={onClose} />}
      title={t('send.correctAddress')}
      introduction={introduction}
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
