import { showToast } from '../../src/components/Toast';
import type { PlatformServices } from '../../src/platform/types';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeLinks } from '../fakes/FakeLinks';
import { FakeLocalNotifications } from '../fakes/FakeLocalNotifications';
import { FakePushGateway } from '../fakes/FakePushGateway';
import { FakeWidgetPublisher } from '../fakes/FakeWidgetPublisher';
import { InMemoryShareInbox } from '../fakes/InMemoryShareInbox';
import { InMemoryShortcutInbox } from '../fakes/InMemoryShortcutInbox';
import { ScriptedTranscriber } from '../fakes/ScriptedTranscriber';
import { PreviewPageDownloader } from '../recipes/PreviewPageDownloader';
import { SamplePhotoPicker } from '../recipes/SamplePhotoPicker';
import { recognizeSampleText } from '../recipes/samplePhotos';
import { browserClipboard, clipboardShareSheet, tabSecureStorage, tabStorage, takeInitialUrl } from './browserServices';
import { FrameSiteBrowser } from './FrameSiteBrowser';

const doNothing = () => undefined;

export function createPreviewPlatform(serverUrl: string) {
  return {
    billing: new FakeBilling(tabSecureStorage, async () =>
      showToast('On a phone, this opens the store’s subscriptions.'),
    ),

    clipboard: browserClipboard,
    haptics: { playLightImpact: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    launchScreen: { hide: async () => undefined },
    links: new FakeLinks(
      takeInitialUrl(),
      async url => void window.open(url, '_blank', 'noopener'),
      async () => showToast('On a phone, this opens Punnet’s page in Settings.'),
    ),
    localNotifications: new FakeLocalNotifications(),

    pageDownloader: new PreviewPageDownloader(serverUrl),
    photoPicker: new SamplePhotoPicker(),
    transcriber: new ScriptedTranscriber(recognizeSampleText),

    pushGateway: new FakePushGateway(),
    secureStorage: tabSecureStorage,
    shareInbox: new InMemoryShareInbox(),
    shareSheet: clipboardShareSheet,
    shortcutInbox: new InMemoryShortcutInbox(),

    SiteBrowser: FrameSiteBrowser,

    storage: tabStorage,
    widgetPublisher: new FakeWidgetPublisher(),
  } satisfies PlatformServices;
}

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;
