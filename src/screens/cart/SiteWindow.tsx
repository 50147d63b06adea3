import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { usePlatform } from '../../contexts/PlatformContext';
import type { SiteBrowserProps } from '../../platform/siteBrowser';
import { useThemeColors } from '../../theme/useThemeColors';
import { SiteAddress } from './SiteAddress';

type SiteWindowProps = Pick<SiteBrowserProps, 'initialUrl' | 'onLoadError'> &
  Partial<SiteBrowserProps> & {
    /** Shown at the end of the address bar. */
    action?: ReactNode;
  };

/** The site browser under a bar that shows the loaded page's host name. */
export function SiteWindow({ action, onLoadStart, onLoadEnd, ...browserProps }: SiteWindowProps) {
  const { SiteBrowser } = usePlatform();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  // Null during a load, so that one site's page never shows under another's host name.
  const [url, setUrl] = useState<string | null>(null);

  function handleLoadStart() {
    setUrl(null);
    onLoadStart?.();
  }

  function handleLoadEnd(loadedUrl: string) {
    setUrl(loadedUrl);
    onLoadEnd?.(loadedUrl);
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-t-card border border-b-0 border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="min-h-11 flex-row items-center gap-2 border-b border-border pl-4">
        <View className="flex-1 flex-row items-center gap-2">
          {url ? (
            <SiteAddress url={url} />
          ) : (
            <>
              <ActivityIndicator color={colors.textSecondary} aria-label="Loading the page" />
              <AppText variant="captionStrong" color="textSecondary" aria-hidden>
                Loading…
              </AppText>
            </>
          )}
        </View>
        {action}
      </View>
      <SiteBrowser {...browserProps} onLoadStart={handleLoadStart} onLoadEnd={handleLoadEnd} />
    </View>
  );
}
