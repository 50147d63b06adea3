import type { Unsubscribe } from './unsubscribe';

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Returns the link that started the app: a universal link, a `punnet://` link or a notification's link. */
  getInitialUrl(): Promise<string | null>;
  onUrl(handler: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface LaunchScreen {
  hide(): Promise<void>;
}
