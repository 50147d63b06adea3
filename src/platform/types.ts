import type { Billing } from './billing';
import type { ShortcutInbox, WidgetPublisher } from './homeScreen';
import type { LocalNotifications, PushGateway } from './notifications';
import type { PageDownloader, PhotoPicker, ShareInbox } from './recipeSources';
import type { SiteBrowser } from './siteBrowser';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { Clipboard, Haptics, KeepAwake, LaunchScreen, Links, ShareSheet } from './system';
import type { Transcriber } from './transcriber';

/** Everything that the app needs from the device. An entry point passes one implementation to `App`. */
export interface PlatformServices {
  billing: Billing;
  clipboard: Clipboard;
  haptics: Haptics;
  keepAwake: KeepAwake;
  launchScreen: LaunchScreen;
  links: Links;
  localNotifications: LocalNotifications;
  pageDownloader: PageDownloader;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  shareInbox: ShareInbox;
  shareSheet: ShareSheet;
  shortcutInbox: ShortcutInbox;
  SiteBrowser: SiteBrowser;
  storage: KeyValueStorage;
  transcriber: Transcriber;
  widgetPublisher: WidgetPublisher;
}

export interface AppConfig {
  /** The origin of Punnet's server, without a trailing slash. */
  serverUrl: string;
}
