import type { ComponentType, Ref } from 'react';

export interface SiteBrowserHandle {
  /** Runs `script` in the top frame. The script replies through `window.ReactNativeWebView.postMessage`. */
  runScript(script: string): void;
  loadUrl(url: string): void;
}

export interface SiteBrowserProps {
  ref: Ref<SiteBrowserHandle>;
  initialUrl: string;
  onLoadStart(url: string): void;
  onLoadEnd(url: string): void;
  onLoadError(): void;
  /** `url` is the address of the page that posted `data`, as reported by the web view. */
  onMessage(message: { url: string; data: string }): void;
}

/** The in-app browser for a supermarket's site. Its cookies stay inside it. */
export type SiteBrowser = ComponentType<SiteBrowserProps>;
