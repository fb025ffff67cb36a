import { TextInput, View } from 'react-native';
import type { PlatformViews } from '../../src/components/platform/PlatformViews';

export const fakeViews: PlatformViews = {
  PdfView: ({ uri, accessibilityLabel }) => (
    <View accessible role="img" aria-label={accessibilityLabel} testID={uri} />
  ),
  // `fireEvent.changeText(screen.getByLabelText(label), '2024-07-01')` picks a date.
  DatePicker: ({ label, value, onChange, children }) => (
    <View>
      {children}
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    </View>
  ),
};
