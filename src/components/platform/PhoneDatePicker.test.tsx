import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { createI18n } from '../../locales/createI18n';
import { PhoneDatePicker } from './PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

/** Renders and presses the field. Returns the props that the native picker received. */
function openPicker(props = {}) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <PhoneDatePicker
        label="Start date"
        value={null}
        initialDate="2027-01-10"
        onChange={onChange}
        {...props}
      >
        <Text>Field</Text>
      </PhoneDatePicker>
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start date' }));
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

beforeEach(() => jest.clearAllMocks());

test('reports the local calendar date that was confirmed', () => {
  const nativeProps = openPicker();

  act(() => nativeProps.onValueChange({}, new Date(2024, 6, 1, 0, 0)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2024-07-01']]);
});

test('starts at the value and announces it', () => {
  expect(openPicker({ value: '2024-07-01' }).value).toEqual(new Date(2024, 6, 1));
  expect(screen.getByRole('button', { name: 'Start date' })).toHaveAccessibilityValue({
    text: /July.2024/,
  });
});

test.each([
  { bounds: { maximumDate: '2026-12-31' }, expected: new Date(2026, 11, 31) },
  { bounds: { minimumDate: '2027-02-01' }, expected: new Date(2027, 1, 1) },
])('clamps the start date to $bounds', ({ bounds, expected }) => {
  expect(openPicker(bounds).value).toEqual(expected);
});

test('raises a maximum that is below the minimum', () => {
  const nativeProps = openPicker({ minimumDate: '2027-01-11', maximumDate: '2027-01-10' });

  expect(nativeProps.maximumDate).toEqual(new Date(2027, 0, 11));
});

if (Platform.OS === 'ios') {
  test('closing the sheet discards the date on the wheels', () => {
    const nativeProps = openPicker();

    act(() => nativeProps.onValueChange({}, new Date(2024, 6, 1)));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });
}
