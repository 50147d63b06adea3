import { Injectable, Logger } from '@nestjs/common';
import { firstValueFrom, from, timeout } from 'rxjs';
import { DataSource, In } from 'typeorm';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import type { BranchMatchDto } from '../lists/dto/list-item.dto';
import { RememberedProduct } from '../lists/entities/remembered-product.entity';
import type { FirstItem } from '../lists/rows/group-rows';
import type { ProductMatchDto } from '../matching/dto/product-match.dto';
import { MatchingService } from '../matching/matching.service';
import type { MatchRequest } from '../matching/matching.types';

const MATCHING_TIMEOUT_MS = 10_000;

function toMatchRequest({ rowState: { request } }: FirstItem, branchId: string): MatchRequest {
  return {
    text: request.name,
    quantity: request.quantity,
    unit: request.unit,
    containerSize: request.containerSize,
    includesDefaultAmount: request.includesDefaultAmount,
    acceptedConflicts: request.acceptedConflicts,
    selectedProductId: request.selectedProductIds[branchId],
    purchaseQuantity: request.purchaseQuantities[branchId],
  };
}

function toBranchMatch(branchId: string, product: ProductMatchDto | null): BranchMatchDto {
  if (!product) return { branchId, status: 'notFound', product };
  return { branchId, status: product.conflicts.length > 0 ? 'conflicting' : 'matched', product };
}

@Injectable()
export class BranchMatcher {
  private readonly logger = new Logger(BranchMatcher.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly matchingService: MatchingService,
  ) {}

  /** Returns one match for each of `rows`. When the branch fails or times out, each has the status `failed`. */
  async matchRows(
    householdId: string,
    branchId: string,
    rows: FirstItem[],
    people: PersonRestrictions[],
  ): Promise<BranchMatchDto[]> {
    if (rows.length === 0) return [];
    const where = { householdId, branchId, mergeKey: In(rows.map(row => row.mergeKey)) };
    const rememberedProducts = await this.dataSource.manager.findBy(RememberedProduct, where);
    const productIdsByMergeKey = new Map(rememberedProducts.map(({ mergeKey, productId }) => [mergeKey, productId]));
    const requests = rows.map(row => ({
      ...toMatchRequest(row, branchId),
      rememberedProductId: productIdsByMergeKey.get(row.mergeKey),
    }));
    try {
      const matching = from(this.matchingService.matchItems(branchId, requests, people));
      const products = await firstValueFrom(matching.pipe(timeout(MATCHING_TIMEOUT_MS)));
      return products.map(product => toBranchMatch(branchId, product));
    } catch (error) {
      this.logger.warn({ err: error, branchId }, 'Matching failed');
      return rows.map(() => ({ branchId, status: 'failed', product: null }));
    }
  }
}
