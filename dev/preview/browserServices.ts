import type { KeyValueStorage, SecureStorage } from '../../src/platform/storage';
import type { Clipboard, ShareSheet } from '../../src/platform/system';
import { showToast } from '../../src/components/Toast';

const SECRET_KEY = 'secret';

/** Session storage survives a reload and is separate per tab, so each tab is its own phone. */
export const tabStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export const tabSecureStorage: SecureStorage = {
  readSecret: () => tabStorage.getItem(SECRET_KEY),
  writeSecret: secret => tabStorage.setItem(SECRET_KEY, secret),
  deleteSecret: () => tabStorage.removeItem(SECRET_KEY),
};

export const browserClipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: text => void navigator.clipboard.writeText(text),
};

export const clipboardShareSheet: ShareSheet = {
  async shareText(text) {
    browserClipboard.writeText(text);
    showToast('The preview has no share sheet, so the text was copied.');
  },
};

/** Returns the page's address as the link that started the app, and removes it so that a reload starts normally. */
export function takeInitialUrl(): string | null {
  if (location.pathname === '/') return null;
  const url = location.href;
  top?.history.replaceState(null, '', '/');
  history.replaceState(null, '', '/');
  return url;
}
