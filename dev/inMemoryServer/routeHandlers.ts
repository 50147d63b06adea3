import type { AccountDto } from '../../src/services/generated';

export interface RouteRequest<Body = never> {
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  account: AccountDto;
}

/** Handlers by OpenAPI operation id. A handler returns the response body or throws `RouteError`. */
export type RouteHandlers = Record<string, (request: RouteRequest) => unknown>;

export class RouteError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}
