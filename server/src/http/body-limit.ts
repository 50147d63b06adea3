import { RouteConfig } from '@nestjs/platform-fastify';

export const DEFAULT_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

interface RouteOptions {
  bodyLimit?: number;
  config?: object;
}

/** Replaces `DEFAULT_BODY_LIMIT_BYTES` for one route. */
export const BodyLimit = (bodyLimit: number) => RouteConfig({ bodyLimit });

export function applyRouteBodyLimit(route: RouteOptions): void {
  if (route.config && 'bodyLimit' in route.config) {
    route.bodyLimit = Number(route.config.bodyLimit);
  }
}
