import type { ComponentType, Ref } from 'react';

export interface SiteBrowserHandle {
  /** Runs `script` in the top frame. The script replies through `window.ReactNativeWebView.postMessage`. */
  runScript(script: string): void;
}

export interface SiteMessage {
  /** The address of the frame that posted `data`, as reported by the web view. Android reports only its origin. */
  url: string;
  data: string;
}

export interface SiteBrowserProps {
  ref?: Ref<SiteBrowserHandle>;
  /** To load another address, remount the browser with a new `key`. Cookies and local storage persist. */
  initialUrl: string;
  /** The current page is being replaced. */
  onLoadStart(): void;
  /** A page has loaded, or has changed its address through the History API. */
  onLoadEnd(url: string): void;
  onLoadError(): void;
  onMessage?(message: SiteMessage): void;
}

/** The in-app browser for a supermarket's site. Its cookies stay inside it. */
export type SiteBrowser = ComponentType<SiteBrowserProps>;
