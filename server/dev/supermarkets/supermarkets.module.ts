import { Module } from '@nestjs/common';
import { CatalogModule } from '../../src/catalog/catalog.module';
import { DevShoppersController } from './dev-shoppers.controller';
import { Shoppers } from './shoppers';
import { SiteServers } from './site-servers';

@Module({
  imports: [CatalogModule],
  controllers: [DevShoppersController],
  providers: [Shoppers, SiteServers],
})
export class SupermarketsModule {}
