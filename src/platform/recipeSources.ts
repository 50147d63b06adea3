import type { Unsubscribe } from './unsubscribe';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  { outcome: 'picked'; imageUris: string[] } | { outcome: 'cancelled' | 'permissionDenied' | 'unavailable' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource): Promise<PhotoResult>;
}

export type PageResult = { outcome: 'downloaded'; html: string } | { outcome: 'timeout' | 'tooLarge' | 'failed' };

/** Downloads a public page with no session token and no cookies. */
export interface PageDownloader {
  downloadPage(url: string): Promise<PageResult>;
}

/** A shared link arrives as text. */
export type SharedContent = { kind: 'text'; text: string } | { kind: 'images'; imageUris: string[] };

export interface ShareInbox {
  /** Calls `handler` once for each share, including those received before the subscription. */
  onShare(handler: (content: SharedContent) => void): Unsubscribe;
}
