import { useTestServer } from '../../test/test-server';
import { CatalogImportService } from './catalog-import.service';
import { ProductCatalog } from './product-catalog';
import { ReclassificationService } from './reclassification.service';

const server = useTestServer();

function importLines(id, lines, { chain = 'A', onProgress } = {}) {
  const content = Buffer.from(['product_id,name,price,promo_price,labels', ...lines].join('\n'));
  return server.app
    .get(CatalogImportService)
    .importCatalog({ id, chain, name: id, region: 'North' }, content, onProgress);
}

async function getEntry(branchId, productId) {
  const catalog = await server.app.get(ProductCatalog).getBranchCatalog(branchId);
  return catalog.getEntry(productId);
}

describe('CatalogImportService', () => {
  it('summarises the import', async () => {
    await importLines('summary', ['1,Milk,2']);

    const summary = await importLines('summary', ['1,Milk,2,1.50', '2,Jam,3']);

    expect(summary).toEqual({
      productCount: 2,
      previousProductCount: 1,
      promotionCount: 1,
      unavailableCount: 0,
      warnings: [],
    });
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();

    await importLines('progress', ['p1,Leeks,2', 'p2,Kale,3'], { onProgress });

    expect(onProgress.mock.calls).toEqual([
      ['Saving products', 2, 2],
      ['Saving prices', 2, 2],
    ]);
  });

  it('serves new prices after the previous ones were cached', async () => {
    await importLines('repriced', ['1,Milk,2']);
    await getEntry('repriced', '1');

    await importLines('repriced', ['1,Milk,2.20']);

    expect((await getEntry('repriced', '1')).offer.priceCents).toBe(220);
  });

  it('deletes a product that no branch offers any more', async () => {
    await importLines('replaced', ['old,Quince,2']);

    await importLines('replaced', ['new,Pears,2']);

    expect(await server.dataSource.query(`SELECT FROM products WHERE details->>'productId' = 'old'`)).toEqual([]);
  });

  it("leaves another branch's description of the same product unchanged", async () => {
    await importLines('labelled', ['bar,Oat Bar,2,,Contains peanuts']);

    await importLines('unlabelled', ['bar,Oat Bar,2']);

    expect((await getEntry('labelled', 'bar')).details.labels).toEqual(['Contains peanuts']);
  });

  it('does not serve a product that only another branch of the chain offers', async () => {
    await importLines('stocked', ['figs,Figs,4', 'jam,Jam,3']);
    await importLines('unstocked', ['jam,Jam,3']);
    await getEntry('stocked', 'figs');

    expect(await getEntry('unstocked', 'figs')).toBeUndefined();
  });

  it('keeps the previous catalogue when the import fails after its first writes', async () => {
    await importLines('interrupted', ['1,Milk,2']);
    const onProgress = stage => {
      if (stage === 'Saving prices') throw new Error('Interrupted');
    };

    await expect(importLines('interrupted', ['1,Milk,9'], { onProgress })).rejects.toThrow('Interrupted');

    expect((await getEntry('interrupted', '1')).offer.priceCents).toBe(200);
  });

  it('refuses to move a branch to another chain', async () => {
    await importLines('moved', ['1,Milk,2']);

    await expect(importLines('moved', ['1,Milk,2'], { chain: 'B' })).rejects.toThrow(
      'The branch "moved" exists in a chain other than B.',
    );
  });

  it('imports branches of one chain concurrently', async () => {
    await Promise.all(['first', 'second'].map(id => importLines(id, ['shared,Figs,4'])));

    expect(await server.dataSource.query(`SELECT FROM products WHERE details->>'productId' = 'shared'`)).toHaveLength(
      1,
    );
  });
});

describe('ReclassificationService', () => {
  it('replaces the classifications of another version', async () => {
    await importLines('outdated', ['1,Butter,5'], { chain: 'C' });
    await server.dataSource.query(
      `UPDATE products SET classifier_version = 'old', classification = classification::jsonb || '{"foodId": null}' WHERE chain = 'C'`,
    );

    await server.app.get(ReclassificationService).reclassifyOutdatedProducts();

    expect((await getEntry('outdated', '1')).classification.foodId).toBe('butter');
  });
});
