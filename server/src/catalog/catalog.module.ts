import { Module } from '@nestjs/common';
import { CatalogImportService } from './catalog-import.service';
import { DatabaseProductCatalog } from './database-product-catalog';
import { ProductCatalog } from './product-catalog';
import { ReclassificationService } from './reclassification.service';

@Module({
  providers: [
    CatalogImportService,
    ReclassificationService,
    { provide: ProductCatalog, useClass: DatabaseProductCatalog },
  ],
  exports: [ProductCatalog],
})
export class CatalogModule {}
