import { Injectable } from '@nestjs/common';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { ProductCatalog } from '../catalog/product-catalog';
import { mapWithoutBlocking } from '../concurrency/map-without-blocking';
import { createNotFoundException } from '../errors/api.exception';
import type { ProductMatchDto } from './dto/product-match.dto';
import { readItem, type Item } from './item';
import { ItemMatcher } from './item-matcher';
import type { MatchRequest } from './matching.types';
import { listPossibleBrandKeys } from './ranking/query';

/** Every method throws a 404 for an unknown branch. */
@Injectable()
export class MatchingService {
  constructor(private readonly productCatalog: ProductCatalog) {}

  /** Returns one result for each request: null when the branch sells nothing that fits. */
  async matchItems(
    branchId: string,
    requests: readonly MatchRequest[],
    people: readonly PersonRestrictions[],
  ): Promise<(ProductMatchDto | null)[]> {
    const items = await mapWithoutBlocking(requests, readItem);
    const matcher = await this.createMatcher(branchId, items, people);
    return mapWithoutBlocking(items, item => matcher.matchItem(item));
  }

  async findCandidates(
    branchId: string,
    request: MatchRequest,
    people: readonly PersonRestrictions[],
  ): Promise<ProductMatchDto[]> {
    const item = readItem(request);
    const matcher = await this.createMatcher(branchId, [item], people);
    return matcher.findCandidates(item);
  }

  async searchProducts(
    branchId: string,
    searchText: string,
    request: MatchRequest,
    people: readonly PersonRestrictions[],
  ): Promise<ProductMatchDto[]> {
    const matcher = await this.createMatcher(branchId, [], people);
    return matcher.searchProducts(searchText, readItem(request));
  }

  private async createMatcher(
    branchId: string,
    items: readonly Item[],
    people: readonly PersonRestrictions[],
  ): Promise<ItemMatcher> {
    const [catalog, knownBrands] = await Promise.all([
      this.productCatalog.getBranchCatalog(branchId),
      this.productCatalog.findBrands(items.flatMap(({ queries }) => queries.flatMap(listPossibleBrandKeys))),
    ]);
    if (!catalog) throw createNotFoundException("We couldn't find that store.");
    return new ItemMatcher(catalog, people, knownBrands);
  }
}
