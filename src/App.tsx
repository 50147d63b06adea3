import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NotifierWrapper } from 'react-native-notifier';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './contexts/ConfirmContext';
import { PendingLinkProvider } from './contexts/PendingLinkContext';
import { PendingShareProvider } from './contexts/PendingShareContext';
import { AppConfigContext, PlatformContext } from './contexts/PlatformContext';
import { SessionProvider } from './contexts/SessionContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppConfig, PlatformServices } from './platform/types';
import './theme/global.css';
import { useIsDarkTheme, useThemeColors } from './theme/useThemeColors';

export interface AppProps {
  platform: PlatformServices;
  config: AppConfig;
}

export function App({ platform, config }: AppProps) {
  const colors = useThemeColors();
  const isDark = useIsDarkTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <NotifierWrapper>
            <PlatformContext value={platform}>
              <AppConfigContext value={config}>
                <SessionProvider>
                  <PendingLinkProvider>
                    <PendingShareProvider>
                      <ConfirmProvider>
                        <RootNavigator />
                      </ConfirmProvider>
                    </PendingShareProvider>
                  </PendingLinkProvider>
                </SessionProvider>
              </AppConfigContext>
            </PlatformContext>
          </NotifierWrapper>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
