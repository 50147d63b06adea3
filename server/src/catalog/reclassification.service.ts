import { Injectable } from '@nestjs/common';
import { DataSource, Not, type EntityManager } from 'typeorm';
import { CHAINS, type Chain } from '../stores/chains';
import { splitIntoBatches } from './batches';
import { lockChainCatalog } from './catalog-lock';
import { CLASSIFIER_VERSION, classifyProducts } from './classification/classifier';
import { Product } from './entities/product.entity';

@Injectable()
export class ReclassificationService {
  constructor(private readonly dataSource: DataSource) {}

  /** Classifies again every product that another classifier or lexicon version classified. */
  async reclassifyOutdatedProducts(): Promise<void> {
    for (const chain of CHAINS) await this.dataSource.transaction(manager => this.reclassifyChain(manager, chain));
  }

  private async reclassifyChain(manager: EntityManager, chain: Chain): Promise<void> {
    if (!(await this.hasOutdatedProducts(manager, chain))) return;
    await lockChainCatalog(manager, chain);
    // Another process may have done the work while this one waited for the lock.
    if (!(await this.hasOutdatedProducts(manager, chain))) return;

    const products = await manager.query<Pick<Product, 'id' | 'details'>[]>(
      'SELECT id, details FROM products WHERE chain = $1',
      [chain],
    );
    for (const batch of splitIntoBatches(classifyProducts(products))) {
      await manager.query(
        `UPDATE products
         SET classification = record.classification, brand_key = record.classification->>'brandKey', classifier_version = $1
         FROM json_to_recordset($2) AS record(id integer, classification json) WHERE products.id = record.id`,
        [CLASSIFIER_VERSION, JSON.stringify(batch.map(({ id, classification }) => ({ id, classification })))],
      );
    }
    await manager.query('UPDATE branches SET catalog_version = catalog_version + 1 WHERE chain = $1', [chain]);
  }

  private hasOutdatedProducts(manager: EntityManager, chain: Chain): Promise<boolean> {
    return manager.existsBy(Product, { chain, classifierVersion: Not(CLASSIFIER_VERSION) });
  }
}
