// Metro does not remove unused code, and zod's version 3 API is a fraction of the size of version 4's.
import { z } from 'zod/v3';
import { CartError, type CartErrorReason } from './CartError';
import { NETWORK_ERROR_STATUS, REDIRECT_STATUS, type PageRequest } from './requestScript';
import type { SiteConnection } from './SiteConnection';

const REASONS_BY_STATUS: Record<number, CartErrorReason> = {
  [NETWORK_ERROR_STATUS]: 'siteUnreachable',
  [REDIRECT_STATUS]: 'signInRequired',
  401: 'signInRequired',
  403: 'signInRequired',
  429: 'siteUnreachable',
  502: 'siteUnreachable',
  503: 'siteUnreachable',
  504: 'siteUnreachable',
};

export type ResponseSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Sends a request from the site's page. Only the fields that `schema` names leave the page. Throws `CartError`. */
export interface SiteClient {
  get<Output>(path: string, schema: ResponseSchema<Output>): Promise<Output>;
  post<Output>(path: string, body: object, schema: ResponseSchema<Output>): Promise<Output>;
}

function listFieldNames(schema: z.ZodTypeAny): string[] {
  if (schema instanceof z.ZodObject) {
    return Object.entries<z.ZodTypeAny>(schema.shape).flatMap(([name, fieldSchema]) => [
      name,
      ...listFieldNames(fieldSchema),
    ]);
  }
  if (schema instanceof z.ZodArray) return listFieldNames(schema.element);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) return listFieldNames(schema.unwrap());
  return schema instanceof z.ZodEffects ? listFieldNames(schema.innerType()) : [];
}

export function createSiteClient(connection: Pick<SiteConnection, 'sendRequest'>): SiteClient {
  async function send<Output>(request: Omit<PageRequest, 'responseFields'>, schema: ResponseSchema<Output>) {
    const { status, body } = await connection.sendRequest({ ...request, responseFields: listFieldNames(schema) });
    const description = `${request.method} ${request.path}`;
    if (status < 200 || status > 299) {
      throw new CartError(REASONS_BY_STATUS[status] ?? 'siteError', `${description} returned status ${status}`);
    }
    const result = schema.safeParse(body);
    if (!result.success) throw new CartError('siteError', `${description} returned an unexpected body`);
    return result.data;
  }

  return {
    get: (path, schema) => send({ method: 'GET', path }, schema),
    post: (path, body, schema) => send({ method: 'POST', path, body }, schema),
  };
}
