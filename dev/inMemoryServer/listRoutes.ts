import type { ApplyOperationsDto, CreateListDto, UpdateListDto } from '../../src/services/generated';
import { AISLES } from '../../src/utils/aisles';
import type { AccountRecords } from './accountRoutes';
import type { ListRecords } from './ListRecords';
import type { RouteHandlers, RouteRequest } from './routeHandlers';
import type { StoreRecords } from './storeRoutes';

export function createListHandlers(
  records: ListRecords,
  accounts: AccountRecords,
  stores: StoreRecords,
): RouteHandlers {
  return {
    getLists() {
      const members = [...accounts.accountByToken.values()].map(({ id, displayName }) => ({ id, displayName }));
      const lists = records.getListIds().map(listId => ({ ...records.getDelta(listId), items: undefined, members }));
      return { lists, serverTime: new Date().toISOString() };
    },
    getList: ({ params: { id = '' }, query }) => records.getDelta(id, Number(query.since ?? 0)),
    createList: ({ body, account }: RouteRequest<CreateListDto>) => records.createList(body, account.id),
    updateList({ params: { id = '' }, body: { branchIds, ...changes } }: RouteRequest<UpdateListDto>) {
      const hasOwnBranches = Boolean(branchIds?.length);
      const branches = hasOwnBranches ? stores.getBranches(branchIds ?? []) : records.branches;
      return records.updateList(id, { ...changes, ...(branchIds && { branches, hasOwnBranches }) });
    },
    deleteList: ({ params: { id = '' } }) => records.deleteList(id),
    applyOperations({ params: { id = '' }, body, account }: RouteRequest<ApplyOperationsDto>) {
      records.applyOperations(id, body.operations, account.id);
      return { ...records.getDelta(id, body.since), rejectedOperations: [] };
    },
    getPastItems: () => [],
    getFoodIndex: () => ({ foods: [] }),
    getAisleOrders: () => ({ defaultAisles: AISLES, orders: [] }),
    saveAisleOrder: () => undefined,
    learnAisleOrder: () => undefined,
    resetAisleOrder: () => undefined,
  };
}
