import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource, type EntityManager } from 'typeorm';
import { BranchCatalog } from './branch-catalog';
import type { ClassifiedProduct, KnownBrand } from './catalog.types';
import { ProductCatalog } from './product-catalog';

/** Both caches are bounded by product count, which bounds memory whatever the number of branches. */
const MAX_CACHED_OFFER_COUNT = 600_000;
const MAX_CACHED_PRODUCT_COUNT = 200_000;

type OfferTuple = [
  rowId: number,
  priceCents: number,
  promoPriceCents: number | null,
  promoText: string | null,
  aisleLabel: string | null,
  available: boolean,
];

/** Serves catalogues from PostgreSQL through an in-memory index of the recently used branches. */
@Injectable()
export class DatabaseProductCatalog extends ProductCatalog {
  /** Keyed by catalogue version and branch id, so that an import by any process takes effect on the next request. */
  private readonly catalogs = new LRUCache<string, BranchCatalog, string>({
    maxSize: MAX_CACHED_OFFER_COUNT,
    sizeCalculation: ({ productCount }) => productCount + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleCatalog, { context: branchId }) => this.loadCatalog(branchId),
  });

  /** Shared by the branches of a chain, so that loading one more branch reads only its prices. */
  private readonly products = new LRUCache<number, ClassifiedProduct>({ max: MAX_CACHED_PRODUCT_COUNT });

  constructor(private readonly dataSource: DataSource) {
    super();
  }

  async getBranchCatalog(branchId: string): Promise<BranchCatalog | null> {
    const [branch] = await this.dataSource.query<{ version: number }[]>(
      'SELECT catalog_version AS version FROM branches WHERE id = $1',
      [branchId],
    );
    return branch ? this.catalogs.forceFetch(`${branch.version}:${branchId}`, { context: branchId }) : null;
  }

  async findBrands(brandKeys: readonly string[]): Promise<KnownBrand[]> {
    if (brandKeys.length === 0) return [];
    return this.dataSource.query<KnownBrand[]>(
      `SELECT DISTINCT brand_key AS "brandKey", classification->>'aisle' AS aisle FROM products WHERE brand_key = ANY($1)`,
      [brandKeys],
    );
  }

  /** Reads offers and products in one snapshot, because an import deletes the products that it no longer offers. */
  private loadCatalog(branchId: string): Promise<BranchCatalog> {
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      const offers = await this.loadOffers(manager, branchId);
      const productsByRowId = await this.loadProducts(
        manager,
        offers.map(([rowId]) => rowId),
      );
      const entries = offers.flatMap(([rowId, priceCents, promoPriceCents, promoText, aisleLabel, available]) => {
        const product = productsByRowId.get(rowId);
        const offer = { priceCents, promoPriceCents, promoText, aisleLabel, available };
        return product ? { details: product.details, classification: product.classification, offer } : [];
      });
      return new BranchCatalog(branchId, entries);
    });
  }

  /** One JSON value is parsed several times faster than a row for each offer. */
  private async loadOffers(manager: EntityManager, branchId: string): Promise<OfferTuple[]> {
    const [result] = await manager.query<{ offers: OfferTuple[] | null }[]>(
      `SELECT json_agg(json_build_array(product_row_id, price_cents, promo_price_cents, promo_text, aisle_label, available)) AS offers
       FROM offers WHERE branch_id = $1`,
      [branchId],
    );
    return result?.offers ?? [];
  }

  private async loadProducts(
    manager: EntityManager,
    rowIds: readonly number[],
  ): Promise<Map<number, ClassifiedProduct | undefined>> {
    const productsByRowId = new Map(rowIds.map(rowId => [rowId, this.products.get(rowId)]));
    const uncachedProducts = await manager.query<(ClassifiedProduct & { id: number })[]>(
      'SELECT id, details, classification FROM products WHERE id = ANY($1)',
      [rowIds.filter(rowId => !productsByRowId.get(rowId))],
    );
    for (const product of uncachedProducts) {
      productsByRowId.set(product.id, product);
      this.products.set(product.id, product);
    }
    return productsByRowId;
  }
}
