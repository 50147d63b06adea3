import type { CartProfileDto } from '../services/generated';

interface PageAddress {
  origin: string;
  host: string;
  path: string;
  isSecure: boolean;
}

/** React Native's `URL` reads the host from after any "@", even one in the path, so it cannot be trusted here. */
export function parsePageAddress(url: string): PageAddress | null {
  const match = /^(https?):\/\/(?:[^/?#\\]*@)?([^/?#\\]+)([^?#]*)/.exec(url.toLowerCase());
  if (!match) return null;
  const [, scheme, host = '', path = ''] = match;
  return { origin: `${scheme}://${host}`, host, path: path || '/', isSecure: scheme === 'https' };
}

type PageRules = Pick<CartProfileDto, 'pageOrigins' | 'signInPaths'>;

export function isSiteOrigin({ pageOrigins }: PageRules, url: string): boolean {
  return pageOrigins.includes(parsePageAddress(url)?.origin ?? '');
}

export function isScriptAllowed(rules: PageRules, url: string): boolean {
  const path = parsePageAddress(url)?.path ?? '';
  return isSiteOrigin(rules, url) && !rules.signInPaths.some(prefix => path.startsWith(prefix.toLowerCase()));
}
