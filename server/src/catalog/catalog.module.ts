import { Module, type OnApplicationBootstrap } from '@nestjs/common';
import { CatalogImportService } from './catalog-import.service';
import { DatabaseProductCatalog } from './database-product-catalog';
import { ProductCatalog } from './product-catalog';
import { ReclassificationService } from './reclassification.service';

@Module({
  providers: [
    CatalogImportService,
    ReclassificationService,
    DatabaseProductCatalog,
    { provide: ProductCatalog, useExisting: DatabaseProductCatalog },
  ],
  exports: [ProductCatalog],
})
export class CatalogModule implements OnApplicationBootstrap {
  constructor(
    private readonly reclassificationService: ReclassificationService,
    private readonly productCatalog: DatabaseProductCatalog,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.reclassificationService.reclassifyOutdatedProducts();
    await this.productCatalog.preloadChains();
  }
}
