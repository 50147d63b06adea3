// The entry point of debug builds, named in android/app/build.gradle and in the Xcode project.
import 'react-native-get-random-values';
import { useEffect, useState } from 'react';
import { DevSettings } from 'react-native';
import { showToast } from '../../src/components/Toast';
import { createNativePlatform } from '../../src/platform/native/nativePlatform';
import { registerApp } from '../../src/platform/native/registerApp';
import type { AppConfig } from '../../src/platform/types';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { FakeWidgetPublisher } from '../fakes/FakeWidgetPublisher';
import { BillingSection } from '../menu/BillingSection';
import { DevApp } from '../menu/DevApp';
import { PushSection } from '../menu/PushSection';
import { SupermarketsSection } from '../menu/SupermarketsSection';

const nativePlatform = createNativePlatform();
const platform = {
  ...nativePlatform,
  billing: new FakeBilling(nativePlatform.secureStorage, async () =>
    showToast('In a release build, this opens the store’s subscriptions.'),
  ),
  pushGateway: new FakePushGateway(),
  widgetPublisher: new FakeWidgetPublisher(nativePlatform.widgetPublisher),
};

function PhoneDevApp({ config }: { config: AppConfig }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);

  useEffect(() => DevSettings.addMenuItem('Punnet dev menu', () => setIsMenuOpen(true)), []);

  return (
    <DevApp platform={platform} config={config} isMenuOpen={isMenuOpen} onCloseMenu={closeMenu}>
      <SupermarketsSection serverUrl={config.serverUrl} onClose={closeMenu} />
      <BillingSection billing={platform.billing} onClose={closeMenu} />
      <PushSection platform={platform} onClose={closeMenu} />
    </DevApp>
  );
}

registerApp(config => <PhoneDevApp config={config} />);
