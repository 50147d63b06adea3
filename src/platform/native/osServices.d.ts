import type { PlatformServices } from '../types';

/** Implemented by osServices.ios.ts and osServices.android.ts, because each imports modules that the other OS lacks. */
export function createOsServices(): Pick<PlatformServices, 'shareInbox' | 'shortcutInbox' | 'widgetPublisher'>;
