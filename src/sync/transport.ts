import type {
  Aisle,
  ApplyOperationsDto,
  CreateListDto,
  ListDeltaDto,
  ListSummariesDto,
  OperationsResultDto,
} from '../services/generated';
import type { ListChanges } from './types';

/** The server refused a request, and repeating it would not help. `message` is safe to show. */
export class RequestRejectedError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof RequestRejectedError && error.status === 404;
}

/** The HTTP routes that synchronization uses. Any error other than `RequestRejectedError` is retried. */
export interface SyncTransport {
  getLists(): Promise<ListSummariesDto>;
  getList(listId: string, since: number | undefined): Promise<ListDeltaDto>;
  createList(list: CreateListDto): Promise<ListDeltaDto>;
  updateList(listId: string, changes: ListChanges): Promise<ListDeltaDto>;
  deleteList(listId: string): Promise<unknown>;
  applyOperations(listId: string, body: ApplyOperationsDto): Promise<OperationsResultDto>;
  saveAisleOrder(branchId: string, aisles: Aisle[]): Promise<unknown>;
  learnAisleOrder(branchId: string, aisles: Aisle[]): Promise<unknown>;
  resetAisleOrder(branchId: string): Promise<unknown>;
}
