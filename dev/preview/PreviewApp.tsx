import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import type { AppConfig } from '../../src/platform/types';
import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { Tappable } from '../../src/components/Tappable';
import { BillingSection } from '../menu/BillingSection';
import { DevApp } from '../menu/DevApp';
import { RecipeSourcesSection } from '../menu/RecipeSourcesSection';
import { SpeechSection } from '../menu/SpeechSection';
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
        <BillingSection billing={platform.billing} onClose={closeMenu} />
      </DevApp>
    </>
  );
}
