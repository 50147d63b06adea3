import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App, type AppProps } from '../../src/App';
import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import type { Credentials } from '../../src/services/sessionStore';
import { SignInSection } from './SignInSection';

interface DevAppProps extends AppProps {
  isMenuOpen: boolean;
  onCloseMenu: () => void;
  /** The menu sections for the stand-ins that this entry point uses. */
  children: ReactNode;
}

/** The app, with the dev menu over it while that is open. */
export function DevApp({ platform, config, isMenuOpen, onCloseMenu, children }: DevAppProps) {
  const [launchCount, setLaunchCount] = useState(0);

  async function relaunchWithCredentials(credentials: Credentials) {
    await platform.secureStorage.writeSecret(JSON.stringify(credentials));
    setLaunchCount(count => count + 1);
    onCloseMenu();
  }

  return (
    <View className="flex-1">
      <App key={launchCount} platform={platform} config={config} />
      {isMenuOpen && (
        <View
          role="dialog"
          aria-label="Dev menu"
          className="absolute inset-0 bg-background"
          style={{ paddingTop: initialWindowMetrics?.insets.top }}
        >
          <View className="flex-row items-center justify-between px-5 pt-3">
            <AppText variant="title" role="heading">
              Dev menu
            </AppText>
            <IconButton icon={X} label="Close dev menu" onPress={onCloseMenu} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-12">
            <SignInSection serverUrl={config.serverUrl} onSignedIn={relaunchWithCredentials} />
            {children}
          </ScrollView>
        </View>
      )}
    </View>
  );
}
