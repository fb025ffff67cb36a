import { useWindowDimensions } from 'react-native';

/** True at system text sizes at which decoration has to give way to the text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
