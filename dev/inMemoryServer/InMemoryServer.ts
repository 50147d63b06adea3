import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { OpenAPIRouter, type Document } from 'openapi-backend';
import openApiDocument from '../../server/openapi.json';
import { AccountRecords, createAccountHandlers } from './accountRoutes';
import { createHouseholdHandlers, HouseholdRecords } from './householdRoutes';
import { ListRecords } from './ListRecords';
import { createListHandlers } from './listRoutes';
import { createRecipeHandlers, RecipeRecords } from './recipeRoutes';
import { RouteError, type RouteHandlers, type RouteRequest } from './routeHandlers';
import { createStoreHandlers, StoreRecords } from './storeRoutes';

const PUBLIC_OPERATION_IDS = ['requestSignInCode', 'verifySignInCode'];
const router = new OpenAPIRouter({ definition: openApiDocument as unknown as Document });

/**
 * A stand-in for the server with the routes of its OpenAPI file. It keeps records in maps and holds no business rule.
 * A test replaces an entry of `handlers` to get another answer.
 */
export class InMemoryServer {
  readonly accounts = new AccountRecords();
  readonly household = new HouseholdRecords();
  readonly lists = new ListRecords();
  readonly recipes = new RecipeRecords();
  readonly stores = new StoreRecords();

  readonly handlers: RouteHandlers = {
    ...createAccountHandlers(this.accounts),
    ...createHouseholdHandlers(this.household),
    ...createListHandlers(this.lists, this.accounts, this.stores),
    ...createRecipeHandlers(this.recipes),
    ...createStoreHandlers(this.stores),
  };

  readonly requests: (RouteRequest & { operationId: string })[] = [];
  isReachable = true;

  /** An axios adapter that answers from this server instead of the network. */
  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: JSON.stringify(await this.handleRequest(config)) };
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      const { statusCode, code, message } = error;
      const errorResponse = { ...response, status: statusCode, data: { statusCode, code, message } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  getRequests(operationId: string): RouteRequest[] {
    return this.requests.filter(request => request.operationId === operationId);
  }

  private handleRequest({ method = 'get', url = '', data, headers }: InternalAxiosRequestConfig): unknown {
    const { pathname, search } = new URL(url);
    const rawRequest = { method, path: pathname + search, headers: {} };
    const operation = router.matchOperation(rawRequest, true);
    const operationId = operation.operationId ?? '';
    const account = this.accounts.accountByToken.get(String(headers.Authorization).replace('Bearer ', ''));
    if (!account && !PUBLIC_OPERATION_IDS.includes(operationId)) throw new RouteError(401, 'Sign in again.');

    const { params, query } = router.parseRequest(rawRequest, operation);
    const request = { params, query, account, body: data ? JSON.parse(data) : undefined } as RouteRequest;
    this.requests.push({ ...request, operationId });
    const handler = this.handlers[operationId];
    if (!handler) throw new RouteError(404, `The in-memory server has no handler for ${operationId}.`);
    return handler(request);
  }
}
