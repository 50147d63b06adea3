import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).map(directory => path.join(directory, 'chromium'));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('No chromium on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}
