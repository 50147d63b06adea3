import { isAxiosError } from 'axios';
import { getErrorMessage, getErrorStatus } from '../services/apiErrors';
import * as api from '../services/generated';
import { RequestRejectedError, type SyncTransport } from './transport';

/** 401 keeps the outbox for the next sign-in. */
const RETRIED_CLIENT_ERROR_STATUSES = [401, 408, 429];

async function readResponse<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  try {
    const { data } = await request;
    // A captive portal answers 200 with its own page, which must not pass for an acknowledgement.
    if (typeof data === 'string' && data !== '') throw new Error('The response body is not JSON');
    return data;
  } catch (error) {
    const status = getErrorStatus(error) ?? 0;
    const isRejected = status >= 400 && status < 500 && !RETRIED_CLIENT_ERROR_STATUSES.includes(status);
    throw isRejected && hasApiErrorBody(error) ? new RequestRejectedError(status, getErrorMessage(error)) : error;
  }
}

/** A proxy's 403 or 404 page lacks the server's error body, and says nothing about the request. */
function hasApiErrorBody(error: unknown): boolean {
  return isAxiosError(error) && typeof error.response?.data?.statusCode === 'number';
}

export const apiTransport: SyncTransport = {
  getLists: () => readResponse(api.getLists()),
  getList: (id, since) => readResponse(api.getList({ path: { id }, query: { since } })),
  createList: body => readResponse(api.createList({ body })),
  updateList: (id, body) => readResponse(api.updateList({ path: { id }, body })),
  deleteList: id => readResponse(api.deleteList({ path: { id } })),
  applyOperations: (id, body) => readResponse(api.applyOperations({ path: { id }, body })),
  saveAisleOrder: (branchId, aisles) => readResponse(api.saveAisleOrder({ path: { branchId }, body: { aisles } })),
  learnAisleOrder: (branchId, aisles) => readResponse(api.learnAisleOrder({ path: { branchId }, body: { aisles } })),
  resetAisleOrder: branchId => readResponse(api.resetAisleOrder({ path: { branchId } })),
};
