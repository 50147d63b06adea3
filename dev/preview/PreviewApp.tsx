import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import type { AppConfig } from '../../src/platform/types';
import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { Tappable } from '../../src/components/Tappable';
import { BillingSection } from '../menu/BillingSection';
import { DevApp } from '../menu/DevApp';
import { NotificationsSection } from '../menu/NotificationsSection';
import { PushSection } from '../menu/PushSection';
import { RecipeSourcesSection } from '../menu/RecipeSourcesSection';
import { ShortcutSection } from '../menu/ShortcutSection';
import { SpeechSection } from '../menu/SpeechSection';
import { SupermarketsSection } from '../menu/SupermarketsSection';
import { WidgetSection } from '../menu/WidgetSection';
import type { PreviewPlatform } from './previewPlatform';

export function PreviewApp({ platform, config }: { platform: PreviewPlatform; config: AppConfig }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  return (
    <>
      <Tappable
        id="dev-menu-button"
        label="Dev menu"
        onPress={() => setIsMenuOpen(!isMenuOpen)}
        className="h-7 flex-row items-center justify-center gap-1.5 bg-surfaceMuted"
      >
        <Icon icon={Wrench} size={13} color="textSecondary" />
        <AppText variant="label" color="textSecondary">
          Dev menu: codes and test logins
        </AppText>
      </Tappable>
      <DevApp platform={platform} config={config} isMenuOpen={isMenuOpen} onCloseMenu={closeMenu}>
        <RecipeSourcesSection platform={platform} onClose={closeMenu} />
        <SpeechSection transcriber={platform.transcriber} />
        <SupermarketsSection serverUrl={config.serverUrl} onClose={closeMenu} />
        <BillingSection billing={platform.billing} onClose={closeMenu} />
        <ShortcutSection platform={platform} onClose={closeMenu} />
        <PushSection platform={platform} onClose={closeMenu} />
        <NotificationsSection platform={platform} onClose={closeMenu} />
        <WidgetSection platform={platform} onClose={closeMenu} />
      </DevApp>
    </>
  );
}
