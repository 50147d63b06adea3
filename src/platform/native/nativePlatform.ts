import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { PlatformServices } from '../types';
import { billing } from './billing';
import { createLinks } from './links';
import { NativeSiteBrowser } from './NativeSiteBrowser';
import { localNotifications, pushGateway } from './notifications';
import { createOsServices } from './osServices';
import { pageDownloader } from './pageDownloader';
import { photoPicker } from './photoPicker';
import { secureStorage, storage } from './storage';
import { OnDeviceTranscriber } from './transcriber';

/** Call once, while the bundle loads: it registers the handlers that run without a screen. */
export function createNativePlatform(): PlatformServices {
  return {
    ...createOsServices(),
    billing,
    clipboard: { readText: () => Clipboard.getString(), writeText: text => Clipboard.setString(text) },
    haptics: { playLightImpact: () => HapticFeedback.trigger('impactLight') },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
    links: createLinks(),
    localNotifications,
    pageDownloader,
    photoPicker,
    pushGateway,
    secureStorage,
    shareSheet: { shareText: async message => void (await Share.share({ message })) },
    SiteBrowser: NativeSiteBrowser,
    storage,
    transcriber: new OnDeviceTranscriber(),
  };
}
