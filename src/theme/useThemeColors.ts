import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

/** Returns token values for props that take no class name: icons, navigation bars, sheets. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
