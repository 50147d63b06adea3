import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource, type EntityManager } from 'typeorm';
import { BranchCatalog } from './branch-catalog';
import type { ClassifiedProduct, KnownBrand, OfferDetails } from './catalog.types';
import { ProductCatalog } from './product-catalog';

/** Both caches are bounded by product count, which bounds memory whatever the number of branches. */
const MAX_CACHED_OFFER_COUNT = 750_000;
const MAX_CACHED_PRODUCT_COUNT = 250_000;

interface OfferRow extends OfferDetails {
  /** The product's row id and classifier version. */
  productKey: string;
}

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
  private readonly products = new LRUCache<string, ClassifiedProduct>({ max: MAX_CACHED_PRODUCT_COUNT });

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
      const offerRows = await manager.query<OfferRow[]>(
        `SELECT products.id || ':' || classifier_version AS "productKey", price_cents AS "priceCents",
           promo_price_cents AS "promoPriceCents", promo_text AS "promoText", aisle_label AS "aisleLabel", available
         FROM offers JOIN products ON products.id = product_row_id WHERE branch_id = $1`,
        [branchId],
      );
      const productsByKey = await this.loadProducts(
        manager,
        offerRows.map(({ productKey }) => productKey),
      );
      const entries = offerRows.flatMap(({ productKey, ...offer }) => {
        const product = productsByKey.get(productKey);
        return product ? [{ details: product.details, classification: product.classification, offer }] : [];
      });
      return new BranchCatalog(branchId, entries);
    });
  }

  private async loadProducts(
    manager: EntityManager,
    productKeys: readonly string[],
  ): Promise<Map<string, ClassifiedProduct>> {
    const productsByKey = new Map<string, ClassifiedProduct>();
    const uncachedRowIds: number[] = [];
    for (const productKey of productKeys) {
      const product = this.products.get(productKey);
      if (product) productsByKey.set(productKey, product);
      else uncachedRowIds.push(Number.parseInt(productKey, 10));
    }
    const rows = await manager.query<(ClassifiedProduct & { productKey: string })[]>(
      `SELECT id || ':' || classifier_version AS "productKey", details, classification FROM products WHERE id = ANY($1)`,
      [uncachedRowIds],
    );
    for (const { productKey, ...product } of rows) {
      productsByKey.set(productKey, product);
      this.products.set(productKey, product);
    }
    return productsByKey;
  }
}
