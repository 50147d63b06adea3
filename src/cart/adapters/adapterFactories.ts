import type { CartAdapterName } from '../../services/generated';
import { createBearerGraphqlAdapter } from './bearerGraphqlAdapter';
import { createBearerRestAdapter } from './bearerRestAdapter';
import { createCookieRestAdapter } from './cookieRestAdapter';
import type { CartAdapterFactory } from './types';

export const ADAPTER_FACTORIES: Record<CartAdapterName, CartAdapterFactory> = {
  cookieRest: createCookieRestAdapter,
  bearerRest: createBearerRestAdapter,
  bearerGraphql: createBearerGraphqlAdapter,
};
