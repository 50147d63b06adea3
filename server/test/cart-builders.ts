import type { CartProfileInput } from '../src/cart-runs/cart-environment';
import { ACTIVE_STATES, type ActiveState } from '../src/cart-runs/cart-run.types';
import type { CartRunDto } from '../src/cart-runs/dto/cart-run.dto';
import type { TestUser } from './test-server';

export const CART_PROFILE: CartProfileInput = {
  adapter: 'bearerGraphql',
  pageOrigins: ['https://shop.example.test'],
  cartUrl: 'https://shop.example.test/cart',
  checkoutUrl: 'https://shop.example.test/checkout',
  signInUrl: 'https://shop.example.test/login?next=cart',
  apiOrigin: 'https://api.example.test',
  apiPaths: '/graphql',
  credential: { source: 'localStorage', name: 'token', header: 'Authorization' },
  storeIds: { 'a-north': '9001' },
};

/** Only chain A has a profile. */
export const CART_ENVIRONMENT = { CHAIN_A_CART_PROFILE: JSON.stringify(CART_PROFILE) };

/** Creates a run at the branch `a-north` and advances it to `finalState`. */
export async function createCartRun(
  { api }: Pick<TestUser, 'api'>,
  listId: string,
  finalState: ActiveState = 'signingIn',
): Promise<CartRunDto> {
  let { body: run } = await api.post('/cart-runs').send({ listId, branchId: 'a-north' }).expect(201);
  for (const state of ACTIVE_STATES.slice(1, ACTIVE_STATES.indexOf(finalState) + 1)) {
    ({ body: run } = await api.put(`/cart-runs/${run.id}/state`).send({ state }).expect(200));
  }
  return run;
}
