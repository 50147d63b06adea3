import type { CartProfileDto } from '../services/generated';

export interface PageRequest {
  method: 'GET' | 'POST';
  /** A path on the profile's `apiOrigin`. */
  path: string;
  body?: object;
  /** Only properties with these names, at any depth, leave the page. */
  responseFields: string[];
}

/** The `status` of a request that got no response. */
export const NETWORK_ERROR_STATUS = 0;
/** The `status` of a request that was redirected. The redirect is not followed, so the credential goes nowhere else. */
export const REDIRECT_STATUS = 302;

/**
 * The only code that Punnet runs in a supermarket's page. It is text because Hermes keeps no function source. It checks
 * the page's address again because a navigation can commit between the app's check and the injection.
 */
const REQUEST_FUNCTION = `async ({ id, pageOrigins, signInPaths, credential, method, url, body, responseFields }) => {
  const path = location.pathname.toLowerCase();
  if (!pageOrigins.includes(location.origin)) return;
  if (signInPaths.some(prefix => path.startsWith(prefix.toLowerCase()))) return;

  const reply = (status, json) => window.ReactNativeWebView.postMessage(JSON.stringify({ id, status, json }));
  const readCookie = name => {
    const pair = document.cookie.split('; ').find(cookie => cookie.startsWith(name + '='));
    return pair && decodeURIComponent(pair.slice(name.length + 1));
  };

  try {
    const secret = credential.source === 'cookie' ? readCookie(credential.name) : localStorage.getItem(credential.name);
    const isBearer = credential.header.toLowerCase() === 'authorization';
    const headers = { Accept: 'application/json' };
    if (body) headers['Content-Type'] = 'application/json';
    if (secret) headers[credential.header] = isBearer ? 'Bearer ' + secret : secret;
    const credentials = isBearer ? 'same-origin' : 'include';
    const response = await fetch(url, { method, headers, body, credentials, cache: 'no-store', redirect: 'manual' });
    if (response.type === 'opaqueredirect') return reply(${REDIRECT_STATUS}, 'null');
    const value = response.ok ? await response.json().catch(() => null) : null;
    reply(response.status, JSON.stringify(typeof value === 'object' ? value : null, responseFields));
  } catch {
    reply(${NETWORK_ERROR_STATUS}, 'null');
  }
}`;

/** Returns a script that sends `request` from inside the page and posts `{id, status, json}`. Values enter it as JSON. */
export function createRequestScript(id: string, profile: CartProfileDto, request: PageRequest): string {
  const { pageOrigins, signInPaths, credential, apiOrigin } = profile;
  const { method, path, body, responseFields } = request;
  const argument = {
    id,
    pageOrigins,
    signInPaths,
    credential,
    method,
    url: apiOrigin + path,
    body: body && JSON.stringify(body),
    responseFields,
  };
  // WKWebView reports an error when a script's completion value is a promise.
  return `(${REQUEST_FUNCTION})(${JSON.stringify(argument)}); true;`;
}
