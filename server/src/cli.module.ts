import { type DynamicModule, Module } from '@nestjs/common';
import { CatalogImportService } from './catalog/catalog-import.service';
import { ImportCatalogCommand } from './catalog/import-catalog.command';
import { DatabaseModule } from './database/database.module';
import { MigrateCommand } from './database/migrate.command';

@Module({ providers: [CatalogImportService, ImportCatalogCommand, MigrateCommand] })
export class CliModule {
  static forRoot(databaseUrl: string): DynamicModule {
    return { module: CliModule, imports: [DatabaseModule.forRoot(databaseUrl)] };
  }
}
