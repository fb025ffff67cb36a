import type { CSSProperties } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '../../../src/components/platform/PlatformViews';

const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** A transparent date input covers the field's box and opens the browser's calendar. */
export function BrowserDatePicker(props: DatePickerProps) {
  return (
    <View>
      {props.children}
      <input
        type="date"
        aria-label={props.label}
        value={props.value ?? ''}
        min={props.minimumDate}
        max={props.maximumDate}
        style={overlayStyle}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          // A phone's picker returns neither an empty nor an out-of-range date.
          if (currentTarget.value && currentTarget.validity.valid) {
            props.onChange(currentTarget.value);
          }
        }}
      />
    </View>
  );
}
