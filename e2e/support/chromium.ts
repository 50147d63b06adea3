import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).map(directory => path.join(directory, 'chromium'));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('No chromium on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

// This list replaces Playwright's own. The WebUI features cost a second of CPU for each browser context.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
  'AutofillServerCommunication',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'SkipListAccountsWithoutGaiaCookies',
  'LensOverlay',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];
