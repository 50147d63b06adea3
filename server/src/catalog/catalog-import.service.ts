import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Chain } from '../stores/chains';
import { Branch } from '../stores/entities/branch.entity';
import { splitIntoBatches } from './batches';
import { lockChainCatalog } from './catalog-lock';
import type { CatalogRow } from './catalog.types';
import { CLASSIFIER_VERSION, classifyProducts } from './classification/classifier';
import { CatalogFileError } from './file/catalog-file.error';
import { parseCatalogFile } from './file/parse-catalog-file';

export type BranchDetails = Pick<Branch, 'id' | 'chain' | 'name' | 'region'>;

export interface ImportSummary {
  productCount: number;
  previousProductCount: number;
  promotionCount: number;
  unavailableCount: number;
  warnings: string[];
}

export type ProgressListener = (
  stage: 'Saving products' | 'Saving prices',
  doneCount: number,
  totalCount: number,
) => void;

interface HashedRow extends CatalogRow {
  detailsHash: string;
}

function hashRow(row: CatalogRow): HashedRow {
  return {
    ...row,
    detailsHash: createHash('sha256').update(JSON.stringify(row.details)).digest('base64').slice(0, 22),
  };
}

@Injectable()
export class CatalogImportService {
  constructor(private readonly dataSource: DataSource) {}

  /** Creates or updates `branch` and replaces its products in one transaction, so a failure changes nothing. */
  async importCatalog(branch: BranchDetails, content: Buffer, onProgress?: ProgressListener): Promise<ImportSummary> {
    const { rows, warnings } = parseCatalogFile(content);
    const hashedRows = rows.map(hashRow);
    const previousProductCount = await this.dataSource.transaction(async manager => {
      await lockChainCatalog(manager, branch.chain);
      await this.saveBranch(manager, branch);
      const rowIdsByHash = await this.saveProducts(manager, branch.chain, hashedRows, onProgress);
      const previousRowIds = await this.deleteOffers(manager, branch.id);
      await this.insertOffers(manager, branch.id, hashedRows, rowIdsByHash, onProgress);
      const currentRowIds = new Set(rowIdsByHash.values());
      await this.deleteUnofferedProducts(
        manager,
        previousRowIds.filter(rowId => !currentRowIds.has(rowId)),
      );
      return previousRowIds.length;
    });
    return {
      productCount: rows.length,
      previousProductCount,
      promotionCount: rows.filter(({ offer }) => offer.promoPriceCents !== null).length,
      unavailableCount: rows.filter(({ offer }) => !offer.available).length,
      warnings,
    };
  }

  private async saveBranch(manager: EntityManager, { id, chain, name, region }: BranchDetails): Promise<void> {
    const savedRows = await manager.query<unknown[]>(
      `INSERT INTO branches (id, chain, name, region, catalog_version, prices_updated_at) VALUES ($1, $2, $3, $4, 1, now())
       ON CONFLICT (id) DO UPDATE
         SET name = $3, region = $4, catalog_version = branches.catalog_version + 1, prices_updated_at = now()
         WHERE branches.chain = $2
       RETURNING id`,
      [id, chain, name, region],
    );
    if (savedRows.length === 0) throw new CatalogFileError(`The branch "${id}" exists in a chain other than ${chain}.`);
  }

  /** Classifies and inserts the products that the chain lacks, and returns the row id of every product in `rows`. */
  private async saveProducts(
    manager: EntityManager,
    chain: Chain,
    rows: readonly HashedRow[],
    onProgress?: ProgressListener,
  ): Promise<Map<string, number>> {
    const rowIdsByHash = new Map<string, number>();
    const queryRowIds = async (sql: string, parameters: unknown[]) => {
      for (const { id, hash } of await manager.query<{ id: number; hash: string }[]>(sql, parameters))
        rowIdsByHash.set(hash, id);
    };
    await queryRowIds('SELECT id, details_hash AS hash FROM products WHERE chain = $1 AND details_hash = ANY($2)', [
      chain,
      rows.map(({ detailsHash }) => detailsHash),
    ]);
    if (rowIdsByHash.size === rows.length) return rowIdsByHash;

    const newRows = classifyProducts(rows).filter(({ detailsHash }) => !rowIdsByHash.has(detailsHash));
    for (const batch of splitIntoBatches(newRows)) {
      const records = batch.map(({ detailsHash, details, classification }) => ({
        hash: detailsHash,
        details,
        classification,
      }));
      await queryRowIds(
        `INSERT INTO products (chain, details_hash, details, classification, brand_key, classifier_version)
         SELECT $1, hash, details, classification, classification->>'brandKey', $2
         FROM json_to_recordset($3) AS record(hash text, details json, classification json)
         RETURNING id, details_hash AS hash`,
        [chain, CLASSIFIER_VERSION, JSON.stringify(records)],
      );
      onProgress?.('Saving products', rowIdsByHash.size, rows.length);
    }
    return rowIdsByHash;
  }

  private async deleteOffers(manager: EntityManager, branchId: string): Promise<number[]> {
    const [deletedRows] = await manager.query<[{ id: number }[], number]>(
      'DELETE FROM offers WHERE branch_id = $1 RETURNING product_row_id AS id',
      [branchId],
    );
    return deletedRows.map(({ id }) => id);
  }

  private async insertOffers(
    manager: EntityManager,
    branchId: string,
    rows: readonly HashedRow[],
    rowIdsByHash: ReadonlyMap<string, number>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    let savedCount = 0;
    for (const batch of splitIntoBatches(rows)) {
      const records = batch.map(({ detailsHash, offer }) => ({ rowId: rowIdsByHash.get(detailsHash), ...offer }));
      await manager.query(
        `INSERT INTO offers (branch_id, product_row_id, price_cents, promo_price_cents, promo_text, aisle_label, available)
         SELECT $1, * FROM json_to_recordset($2) AS record("rowId" integer, "priceCents" integer,
           "promoPriceCents" integer, "promoText" text, "aisleLabel" text, available boolean)`,
        [branchId, JSON.stringify(records)],
      );
      savedCount += batch.length;
      onProgress?.('Saving prices', savedCount, rows.length);
    }
  }

  private async deleteUnofferedProducts(manager: EntityManager, rowIds: readonly number[]): Promise<void> {
    await manager.query(
      'DELETE FROM products WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM offers WHERE product_row_id = products.id)',
      [rowIds],
    );
  }
}
