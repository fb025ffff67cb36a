import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './InputBox';

interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

interface OptionPickerProps {
  label: string;
  optionLabels: string[];
  /** −1 while nothing is chosen. */
  selectedIndex: number;
  onSelect: (index: number) => void;
  children: ReactNode;
}

/** A field that opens the platform's own picker. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <Field {...fieldProps}>
      <OptionPicker
        label={fieldProps.label}
        optionLabels={options.map((option) => option.label)}
        selectedIndex={selectedIndex}
        onSelect={selectOption}
      >
        <PickerBox
          text={options[selectedIndex]?.label}
          placeholder={placeholder ?? t('common.choose')}
          icon={ChevronDown}
          isInvalid={Boolean(fieldProps.error)}
        />
      </OptionPicker>
    </Field>
  );
}

function renderItems(optionLabels: string[]) {
  return optionLabels.map((label, index) => (
    <Picker.Item key={index} label={label} value={index} />
  ));
}

function WheelPicker({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
  children,
}: OptionPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const [wheelIndex, setWheelIndex] = useState(0);

  function openWheel() {
    Keyboard.dismiss();
    setWheelIndex(Math.max(selectedIndex, 0));
    setIsOpen(true);
  }

  function confirmSelection() {
    setIsOpen(false);
    onSelect(wheelIndex);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={optionLabels[selectedIndex]} onPress={openWheel}>
        {children}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={confirmSelection} />}
      >
        <Picker
          testID="optionWheel"
          selectedValue={wheelIndex}
          onValueChange={(index) => setWheelIndex(Number(index))}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(optionLabels)}
        </Picker>
      </Sheet>
    </>
  );
}

/** Lays the native control transparently over the box, so that a press opens its dialog. */
function DialogPicker({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
  children,
}: OptionPickerProps) {
  const { t } = useTranslation();
  const selectedLabel = optionLabels[selectedIndex] ?? t('common.choose');
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        // TalkBack reads this label instead of the selected item.
        accessibilityLabel={`${label}, ${selectedLabel}`}
        prompt={label}
        selectedValue={selectedIndex}
        onValueChange={(index) => onSelect(Number(index))}
        style={styles.overlay}
      >
        {selectedIndex === -1 && <Picker.Item label={t('common.choose')} value={-1} />}
        {renderItems(optionLabels)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.01 },
});
