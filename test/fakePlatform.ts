import { FakeBilling } from '../dev/fakes/FakeBilling';
import { FakeLinks } from '../dev/fakes/FakeLinks';
import { FakeLocalNotifications } from '../dev/fakes/FakeLocalNotifications';
import { FakePushGateway } from '../dev/fakes/FakePushGateway';
import { FakeWidgetPublisher } from '../dev/fakes/FakeWidgetPublisher';
import { InMemoryShareInbox } from '../dev/fakes/InMemoryShareInbox';
import { InMemoryShortcutInbox } from '../dev/fakes/InMemoryShortcutInbox';
import { FakeTranscriber } from './FakeTranscriber';
import { createInMemorySecureStorage, createInMemoryStorage } from './inMemoryStorage';

export function createFakePlatform(overrides = {}) {
  const secureStorage = createInMemorySecureStorage();
  return {
    billing: new FakeBilling(
      secureStorage,
      jest.fn(async () => undefined),
    ),
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    launchScreen: { hide: jest.fn(async () => undefined) },
    links: new FakeLinks(null, jest.fn(), jest.fn()),
    localNotifications: new FakeLocalNotifications(),
    pageDownloader: { downloadPage: jest.fn(async () => ({ outcome: 'failed' })) },
    photoPicker: { pickPhotos: jest.fn(async () => ({ outcome: 'cancelled' })) },
    pushGateway: new FakePushGateway(),
    secureStorage,
    shareInbox: new InMemoryShareInbox(),
    shareSheet: { shareText: jest.fn(async () => undefined) },
    shortcutInbox: new InMemoryShortcutInbox(),
    storage: createInMemoryStorage(),
    transcriber: new FakeTranscriber(),
    widgetPublisher: new FakeWidgetPublisher(),
    ...overrides,
  };
}
