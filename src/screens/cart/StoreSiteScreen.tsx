import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { SiteWindow } from './SiteWindow';

/** The chain's site, in the in-app browser because that holds the sign-in. No script runs and no message is read. */
export function StoreSiteScreen({ route }: ScreenProps<'StoreSite'>) {
  const { url, chainName } = route.params;
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  return (
    <Screen>
      <ScreenHeader isModal title={chainName} subtitle="You order and pay on their site" />
      {hasLoadFailed ? (
        <ScreenScrollView>
          <EmptyState
            illustration="cloud"
            tone="info"
            title={`Couldn’t reach ${chainName}`}
            message="Check your connection and try again."
          >
            <Button label="Retry" icon={RefreshCw} onPress={() => setHasLoadFailed(false)} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <SiteWindow initialUrl={url} onLoadError={() => setHasLoadFailed(true)} />
      )}
    </Screen>
  );
}
