import { z } from 'zod';
import { CART_ADAPTERS, CREDENTIAL_SOURCES } from './cart-run.types';

const LOOPBACK_HOST_NAMES = ['127.0.0.1', 'localhost'];

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOST_NAMES.includes(hostname);
}

const secureUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(isSecureUrl, 'Expected an https:// URL')
  .transform(url => new URL(url).href);

const origin = secureUrl
  .refine(url => url === `${new URL(url).origin}/`, 'Expected an origin, without a path')
  .transform(url => new URL(url).origin);

const absolutePath = z.string().regex(/^\/(?!\/)\S*$/, 'Expected a path that starts with one slash');

const apiPaths = z.preprocess(
  path => (typeof path === 'string' ? { session: path, store: path, items: path, cart: path } : path),
  z.strictObject({ session: absolutePath, store: absolutePath, items: absolutePath, cart: absolutePath }),
);

/** Each field is described in docs/carts.md. */
const cartProfileSchema = z
  .strictObject({
    adapter: z.enum(CART_ADAPTERS),
    pageOrigins: z.array(origin).min(1),
    cartUrl: secureUrl,
    checkoutUrl: secureUrl,
    signInUrl: secureUrl,
    signInPaths: z.array(absolutePath).default([]),
    apiOrigin: origin,
    apiPaths,
    credential: z.strictObject({
      source: z.enum(CREDENTIAL_SOURCES),
      name: z.string().min(1),
      header: z.string().regex(/^[\w-]+$/, 'Expected an HTTP header name'),
    }),
    storeIds: z.record(z.string(), z.string().min(1)).default({}),
  })
  .transform((profile, context) => {
    const cartUrl = new URL(profile.cartUrl);
    const signInUrl = new URL(profile.signInUrl);
    const isSignInOnSite = profile.pageOrigins.includes(signInUrl.origin);
    const signInPaths = [...(isSignInOnSite ? [signInUrl.pathname] : []), ...profile.signInPaths];
    if (!profile.pageOrigins.includes(cartUrl.origin)) {
      context.addIssue({ code: 'custom', path: ['cartUrl'], message: 'Expected a URL on one of pageOrigins' });
    }
    if (signInPaths.some(path => cartUrl.pathname.toLowerCase().startsWith(path.toLowerCase()))) {
      context.addIssue({ code: 'custom', path: ['cartUrl'], message: 'Expected a URL outside the sign-in paths' });
    }
    return { ...profile, signInPaths };
  });

export type CartProfileInput = z.input<typeof cartProfileSchema>;

const cartProfileVariable = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'Expected a JSON object' });
      return z.NEVER;
    }
  })
  .pipe(cartProfileSchema)
  .optional();

export const cartEnvironmentShape = {
  CHAIN_A_CART_PROFILE: cartProfileVariable,
  CHAIN_B_CART_PROFILE: cartProfileVariable,
  CHAIN_C_CART_PROFILE: cartProfileVariable,
};
