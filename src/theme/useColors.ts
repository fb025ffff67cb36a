import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

/** Follows the system's light or dark appearance. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
