import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { usePlatform } from '../contexts/PlatformContext';
import { useIsDarkTheme, useThemeColors } from '../theme/useThemeColors';

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { launchScreen } = usePlatform();
  const colors = useThemeColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, card: colors.background, primary: colors.primary },
    }),
    [baseTheme, colors],
  );
  return (
    <NavigationContainer theme={theme} onReady={() => void launchScreen.hide()}>
      {children}
    </NavigationContainer>
  );
}
