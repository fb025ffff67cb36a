import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { tenantLimits } from '../../utils/wizard/partiesForm';
import { TextField } from '../form/TextField';
import { LinkButton } from '../ui/LinkButton';
import { FormSection } from './FormSection';
import { getTenantLabel } from './partiesErrors';

export interface TenantFieldsHandle {
  focusName(index: number): void;
}

interface TenantFieldsProps {
  names: string[];
  /** Translated messages by tenant index. */
  errors: (string | undefined)[];
  onChange: (names: string[]) => void;
  ref: Ref<TenantFieldsHandle>;
}

export function TenantFields({ names, errors, onChange, ref }: TenantFieldsProps) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  useImperativeHandle(ref, () => ({ focusName: (index) => inputs.current[index]?.focus() }), []);

  function addTenant() {
    setAddedIndex(names.length);
    onChange([...names, '']);
  }

  function changeName(changedIndex: number, text: string) {
    onChange(names.map((name, index) => (index === changedIndex ? text : name)));
  }

  return (
    <FormSection title={t('wizard.parties.tenants')} hint={t('wizard.parties.tenantsHint')}>
      {names.map((name, index) => (
        <View key={index}>
          <TextField
            ref={(input) => void (inputs.current[index] = input)}
            label={getTenantLabel(t, index)}
            error={errors[index]}
            value={name}
            autoFocus={index === addedIndex}
            autoCapitalize="words"
            autoComplete={index === 0 ? 'name' : 'off'}
            enterKeyHint={index < names.length - 1 ? 'next' : 'done'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            onChangeText={(text) => changeName(index, text)}
          />
          {index > 0 && (
            <View style={styles.removeLink}>
              <LinkButton
                variant="secondary"
                color="textSecondary"
                icon={Trash}
                label={t('wizard.parties.removeTenant', { number: index + 1 })}
                onPress={() => onChange(names.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          )}
        </View>
      ))}
      {names.length < tenantLimits.maxCount && (
        <View style={styles.addLink}>
          <LinkButton
            variant="secondary"
            icon={Plus}
            label={t('wizard.parties.addTenant')}
            onPress={addTenant}
          />
        </View>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  removeLink: { marginBottom: -4 },
  addLink: { marginTop: -4, marginBottom: -8 },
});
