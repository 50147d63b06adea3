import type { CartProfileInput } from '../../src/cart-runs/cart-environment';
import type { Chain } from '../../src/stores/chains';
import { DEV_CHAINS, listBranches, type DevChain } from '../catalog/chains';

export const SITE_HOST = '127.0.0.1';
/** Browsers send cookies to every port of a host. Scoping them to this path keeps them from the API and the preview. */
export const BASE_PATH = '/shop';
export const SIGN_IN_PATH = `${BASE_PATH}/sign-in`;
export const CART_PATH = `${BASE_PATH}/cart`;
export const CHECKOUT_PATH = `${BASE_PATH}/checkout`;
export const TEST_SHOPPER_EMAIL = 'shopper@example.test';

interface SiteDetails extends Pick<CartProfileInput, 'adapter' | 'credential'> {
  pagePortOffset: number;
  apiPortOffset: number;
  apiPaths: { session: string; store: string; items: string; cart: string };
  /** Null for a site that states no fee before a delivery slot is chosen. */
  feeCents: number | null;
  tagline: string;
  theme: { color: string; tint: string; fontFamily: string; radius: string };
}

export interface Site extends SiteDetails {
  chain: DevChain;
  pageOrigin: string;
  apiOrigin: string;
  password: string;
  /** Maps branch ids to the ids that the site uses. */
  storeIds: Record<string, string>;
}

const GRAPHQL_PATH = `${BASE_PATH}/graphql`;

const SITE_DETAILS: Record<Chain, SiteDetails> = {
  A: {
    adapter: 'cookieRest',
    pagePortOffset: 1,
    apiPortOffset: 1,
    apiPaths: {
      session: `${BASE_PATH}/api/shopper`,
      store: `${BASE_PATH}/api/shopper/store`,
      items: `${BASE_PATH}/api/trolley/items`,
      cart: `${BASE_PATH}/api/trolley`,
    },
    credential: { source: 'cookie', name: 'XSRF-TOKEN', header: 'X-XSRF-TOKEN' },
    feeCents: 150,
    tagline: 'Fresh from the field',
    theme: { color: '#3d6414', tint: '#f0f6e4', fontFamily: 'Georgia, serif', radius: '6px' },
  },
  B: {
    adapter: 'bearerRest',
    pagePortOffset: 2,
    apiPortOffset: 4,
    apiPaths: { session: '/v1/user', store: '/v1/cart/store', items: '/v1/cart', cart: '/v1/cart' },
    credential: { source: 'localStorage', name: 'harbour.accessToken', header: 'Authorization' },
    feeCents: 300,
    tagline: 'Good food, close to home',
    theme: { color: '#14467a', tint: '#e8f1fa', fontFamily: 'system-ui, sans-serif', radius: '14px' },
  },
  C: {
    adapter: 'bearerGraphql',
    pagePortOffset: 3,
    apiPortOffset: 3,
    apiPaths: { session: GRAPHQL_PATH, store: GRAPHQL_PATH, items: GRAPHQL_PATH, cart: GRAPHQL_PATH },
    credential: { source: 'localStorage', name: 'tally.accessToken', header: 'Authorization' },
    feeCents: null,
    tagline: 'Low prices add up',
    theme: { color: '#b3330b', tint: '#fff1e3', fontFamily: 'system-ui, sans-serif', radius: '24px' },
  },
};

/** The sites listen on the four ports after `serverPort`. */
export function createSites(serverPort: number): Site[] {
  return DEV_CHAINS.map(chain => {
    const details = SITE_DETAILS[chain.id];
    return {
      ...details,
      chain,
      pageOrigin: `http://${SITE_HOST}:${serverPort + details.pagePortOffset}`,
      apiOrigin: `http://${SITE_HOST}:${serverPort + details.apiPortOffset}`,
      password: `${chain.slug}-test-password`,
      storeIds: Object.fromEntries(listBranches(chain).map((branch, index) => [branch.id, String(101 + index)])),
    };
  });
}

function createProfile({ adapter, pageOrigin, apiOrigin, apiPaths, credential, storeIds }: Site): CartProfileInput {
  return {
    adapter,
    pageOrigins: [pageOrigin],
    cartUrl: pageOrigin + CART_PATH,
    checkoutUrl: pageOrigin + CHECKOUT_PATH,
    signInUrl: pageOrigin + SIGN_IN_PATH,
    apiOrigin,
    apiPaths,
    credential,
    storeIds,
  };
}

export function getSiteEnvironment(sites: Site[]): Record<string, string> {
  return Object.fromEntries(
    sites.flatMap(site => [
      [`CHAIN_${site.chain.id}_SITE_URL`, site.pageOrigin + CART_PATH],
      [`CHAIN_${site.chain.id}_CART_PROFILE`, JSON.stringify(createProfile(site))],
    ]),
  );
}
