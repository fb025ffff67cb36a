import { Dimensions } from 'react-native';

/** React Native Web has no text size setting: it reports 1, and again after each resize. */
export function overrideFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
}
