import type {
  BranchDto,
  ProductMatchDto,
  SaveStoreSetDto,
  SearchProductsDto,
  StoreSetDto,
} from '../../src/services/generated';
import type { RouteHandlers, RouteRequest } from './routeHandlers';

const CHAINS = [
  { id: 'A', name: 'Fernfield', siteUrl: null },
  { id: 'B', name: 'Harbour Foods', siteUrl: null },
  { id: 'C', name: 'Tally Mart', siteUrl: null },
];

export class StoreRecords {
  branches: BranchDto[] = [];
  storeSet: StoreSetDto = { branches: [], isInherited: false };
  /** The answer to every match and product search at a product's branch. */
  products: ProductMatchDto[] = [];

  getBranches(branchIds: string[]): BranchDto[] {
    return branchIds.flatMap(branchId => this.branches.filter(branch => branch.id === branchId));
  }
}

export function createStoreHandlers(records: StoreRecords): RouteHandlers {
  const getCandidates = ({ body }: RouteRequest<SearchProductsDto>) => ({
    candidates: records.products.filter(product => product.branchId === body.branchId),
  });
  return {
    getConfig: () => ({ currency: 'NZD', locale: 'en-NZ', chains: CHAINS }),
    searchBranches: ({ query: { query = '' } }) => records.branches.filter(branch => branch.name.includes(query)),
    getStoreSet: () => records.storeSet,
    saveStoreSet({ body }: RouteRequest<SaveStoreSetDto>) {
      records.storeSet = { branches: records.getBranches(body.branchIds), isInherited: false };
      return records.storeSet;
    },
    matchProducts: getCandidates,
    searchProducts: getCandidates,
  };
}
