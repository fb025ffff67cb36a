import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Children } from 'react';
import { Platform } from 'react-native';

/** Chooses `optionLabel` in the `SelectField` named `fieldLabel`, on either platform. */
export function selectOption(fieldLabel: string, optionLabel: string) {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: fieldLabel }));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => Platform.OS === 'ios' || props.prompt === fieldLabel);
  const item = Children.toArray(picker.props.children).find(
    ({ props }) => props.label.replaceAll('\u00a0', ' ') === optionLabel,
  );
  if (!item) throw new Error(`fieldLabel=${fieldLabel} has no optionLabel=${optionLabel}`);
  act(() => picker.props.onValueChange(item.props.value));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
