import { View } from 'react-native';
import { useAppConfig, usePlatform } from '../contexts/PlatformContext';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const LEGAL_PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

export function LegalLinks() {
  const { links } = usePlatform();
  const { serverUrl } = useAppConfig();
  return (
    <View className="flex-row justify-center">
      {LEGAL_PAGES.map(({ label, path }) => (
        <Tappable
          key={path}
          role="link"
          label={label}
          onPress={() => void links.openUrl(serverUrl + path)}
          className="min-h-11 justify-center px-3"
        >
          <AppText variant="caption" color="textSecondary" className="underline">
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
