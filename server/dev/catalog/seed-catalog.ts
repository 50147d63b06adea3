import type { INestApplicationContext } from '@nestjs/common';
import { CatalogImportService } from '../../src/catalog/catalog-import.service';
import { DEV_CHAINS, listBranches } from './chains';
import { generateCatalogFile } from './generate-catalog-file';
import { generateProducts } from './generate-products';

/** Imports three branches of each fictional chain, through the same service as `import-catalog`. */
export async function seedCatalog(app: INestApplicationContext): Promise<void> {
  const catalogImportService = app.get(CatalogImportService);
  await Promise.all(
    DEV_CHAINS.map(async chain => {
      const products = generateProducts(chain);
      for (const branch of listBranches(chain))
        await catalogImportService.importCatalog(branch, generateCatalogFile(products, branch));
    }),
  );
}
