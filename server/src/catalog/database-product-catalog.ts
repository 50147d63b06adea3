import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource, type EntityManager } from 'typeorm';
import type { Chain } from '../stores/chains';
import type { Branch } from '../stores/entities/branch.entity';
import { BranchCatalog, type OfferColumns } from './branch-catalog';
import type { ClassifiedProduct, KnownBrand } from './catalog.types';
import { ProductCatalog } from './product-catalog';
import { ProductIndex } from './product-index';

/** These two limits bound memory, whatever the number of branches and imports. */
const MAX_CACHED_OFFER_COUNT = 1_200_000;
const MAX_UNUSED_PRODUCT_COUNT_PER_CHAIN = 50_000;

type BranchVersion = Pick<Branch, 'id' | 'chain' | 'catalogVersion'>;

/** Serves catalogues from PostgreSQL, and keeps each chain's products and the recently used branches in memory. */
@Injectable()
export class DatabaseProductCatalog extends ProductCatalog {
  private readonly indexesByChain = new Map<Chain, ProductIndex>();

  /** Keyed by catalogue version and branch id, so that an import by any process takes effect on the next request. */
  private readonly catalogs = new LRUCache<string, BranchCatalog, BranchVersion>({
    maxSize: MAX_CACHED_OFFER_COUNT,
    sizeCalculation: ({ productCount }) => productCount + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleCatalog, { context: branch }) => this.loadCatalog(branch),
  });

  constructor(private readonly dataSource: DataSource) {
    super();
  }

  async getBranchCatalog(branchId: string): Promise<BranchCatalog | null> {
    const [branch] = await this.dataSource.query<BranchVersion[]>(
      'SELECT id, chain, catalog_version AS "catalogVersion" FROM branches WHERE id = $1',
      [branchId],
    );
    return branch ? this.catalogs.forceFetch(`${branch.catalogVersion}:${branchId}`, { context: branch }) : null;
  }

  /** Loads one branch of each chain, and with it most of the chain's products. */
  async preloadChains(): Promise<void> {
    const branches = await this.dataSource.query<{ id: string }[]>('SELECT DISTINCT ON (chain) id FROM branches');
    for (const { id } of branches) await this.getBranchCatalog(id);
  }

  async findBrands(brandKeys: readonly string[]): Promise<KnownBrand[]> {
    if (brandKeys.length === 0) return [];
    return this.dataSource.query<KnownBrand[]>(
      `SELECT DISTINCT brand_key AS "brandKey", classification->>'aisle' AS aisle FROM products WHERE brand_key = ANY($1)`,
      [brandKeys],
    );
  }

  /** Reads offers and products in one snapshot, because an import deletes the products that it no longer offers. */
  private loadCatalog({ id, chain }: BranchVersion): Promise<BranchCatalog> {
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      const offers = await this.loadOffers(manager, id);
      const index = this.getIndex(chain, offers.rowId);
      const products = await manager.query<(ClassifiedProduct & { id: number })[]>(
        'SELECT id, details, classification FROM products WHERE id = ANY($1)',
        [offers.rowId.filter(rowId => !index.productsByRowId.has(rowId))],
      );
      for (const product of products) index.add(product.id, product);
      return new BranchCatalog(id, index, offers);
    });
  }

  /** Every branch has offers, because an import without products fails. */
  private async loadOffers(manager: EntityManager, branchId: string): Promise<OfferColumns> {
    const [offers] = await manager.query<[OfferColumns]>(
      `SELECT json_agg(product_row_id) AS "rowId", json_agg(price_cents) AS "priceCents",
         json_agg(promo_price_cents) AS "promoPriceCents", json_agg(promo_text) AS "promoText",
         json_agg(aisle_label) AS "aisleLabel", json_agg(available) AS available
       FROM offers WHERE branch_id = $1`,
      [branchId],
    );
    return offers;
  }

  /** Starts a new index once the chain's holds too many products that a branch with `rowIds` does not use. */
  private getIndex(chain: Chain, rowIds: readonly number[]): ProductIndex {
    const index = this.indexesByChain.get(chain);
    const usedCount = rowIds.filter(rowId => index?.productsByRowId.has(rowId)).length;
    const isComplete = usedCount === rowIds.length;
    if (index && (isComplete || index.size - usedCount <= MAX_UNUSED_PRODUCT_COUNT_PER_CHAIN)) return index;

    for (const [key, catalog] of [...this.catalogs.entries()]) {
      if (catalog.index === index) this.catalogs.delete(key);
    }
    const newIndex = new ProductIndex();
    this.indexesByChain.set(chain, newIndex);
    return newIndex;
  }
}
