import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

function subscribeToAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useIsDarkTheme(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

/** Returns token values for props that take no class name: icons, navigation bars, sheets. */
export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
