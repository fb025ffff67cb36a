import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import {
  changeAddressField,
  findTownDoubt,
  type AddressField,
  type AddressFormValues,
  type AddressVariant,
} from '../../utils/address/addressForm';
import { TextField } from '../form/TextField';
import { LinkButton } from '../ui/LinkButton';
import { translateAddressError, type AddressErrors } from './addressErrors';
import { TownAssistance } from './TownAssistance';

// React Native maps `address-line1` to the region on Android, and the locality to nothing on iOS.
const autofillProps: Partial<Record<AddressField, TextInputProps>> = {
  street: { autoComplete: 'street-address', textContentType: 'streetAddressLine1' },
  postcode: { autoComplete: 'postal-code' },
  city: { autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
};

const nextFields: Partial<Record<AddressField, AddressField>> = {
  name: 'street',
  street: 'houseNo',
  houseNo: 'postcode',
  postcode: 'city',
  careOf: 'poBox',
};

export interface AddressFieldsHandle {
  focusField(field: AddressField): void;
}

interface AddressFieldsProps {
  /** Whose address it is. Screen readers announce it before each field's label. */
  label: string;
  variant: AddressVariant;
  values: AddressFormValues;
  errors?: AddressErrors;
  onChange: (values: AddressFormValues) => void;
  ref?: Ref<AddressFieldsHandle>;
}

/** The fields of a Swiss address. `src/utils/address/addressForm.ts` has a schema per variant. */
export function AddressFields({
  label,
  variant,
  values,
  errors,
  onChange,
  ref,
}: AddressFieldsProps) {
  const { t } = useTranslation();
  const inputs = useRef<Partial<Record<AddressField, TextInput | null>>>({});
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (values.careOf !== '' || values.poBox !== '')) setIsExpanded(true);
  // These messages do not fit their column. The rows stay stacked, so that typing moves nothing.
  const townDoubtError = errors?.city && findTownDoubt(values);
  const narrowError = errors?.houseNo ?? errors?.postcode ?? townDoubtError;
  const [hadNarrowError, setHadNarrowError] = useState(false);
  if (!hadNarrowError && narrowError) setHadNarrowError(true);
  const isTextLarge = useIsTextLarge();
  useImperativeHandle(ref, () => ({ focusField: (field) => inputs.current[field]?.focus() }), []);

  // Autofill changes several fields before the next render, so each change builds on the last one.
  const latestValues = useRef(values);
  useLayoutEffect(() => {
    latestValues.current = values;
  });

  function changeField(field: AddressField, text: string) {
    latestValues.current = changeAddressField(latestValues.current, field, text);
    onChange(latestValues.current);
  }

  function renderField(field: AddressField) {
    const fieldLabel = t(`wizard.address.${field}`);
    const nextField = nextFields[field];
    // The phone's saved address is the tenant's own, so it is not offered for another party.
    const autofill = variant === 'named' ? undefined : autofillProps[field];
    return (
      <TextField
        ref={(input) => void (inputs.current[field] = input)}
        label={fieldLabel}
        accessibilityLabel={t('wizard.labelledText', { label, text: fieldLabel })}
        value={values[field]}
        error={translateAddressError(t, errors, field)}
        onChangeText={(text) => changeField(field, text)}
        inputMode={field === 'postcode' ? 'numeric' : 'text'}
        autoCapitalize={field === 'houseNo' ? 'none' : 'words'}
        autoComplete="off"
        {...autofill}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextField && inputs.current[nextField]?.focus()}
      />
    );
  }

  const isStacked = isTextLarge || hadNarrowError;
  const rowStyle = isStacked ? styles.fields : styles.row;
  const [wideStyle, narrowStyle] = isStacked ? [] : [styles.wide, styles.narrow];
  return (
    <View style={styles.fields}>
      {variant === 'named' && renderField('name')}
      <View style={rowStyle}>
        <View style={wideStyle}>{renderField('street')}</View>
        <View style={narrowStyle}>{renderField('houseNo')}</View>
      </View>
      <View style={rowStyle}>
        <View style={narrowStyle}>{renderField('postcode')}</View>
        <View style={wideStyle}>{renderField('city')}</View>
      </View>
      <TownAssistance values={values} hasTownError={Boolean(errors?.city)} onChange={onChange} />
      {variant !== 'rental' && isExpanded && renderField('careOf')}
      {variant !== 'rental' && isExpanded && renderField('poBox')}
      {variant !== 'rental' && !isExpanded && (
        <View style={styles.link}>
          <LinkButton
            variant="secondary"
            icon={Plus}
            label={t('wizard.address.addExtras')}
            accessibilityLabel={t('wizard.labelledText', {
              label,
              text: t('wizard.address.addExtras'),
            })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  wide: { flex: 1 },
  narrow: { width: 96 },
  link: { marginVertical: -8 },
});
