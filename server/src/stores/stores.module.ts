import { Module } from '@nestjs/common';
import { BranchesService } from './branches.service';
import { StoreConfigService } from './store-config.service';
import { StoresController } from './stores.controller';

@Module({
  controllers: [StoresController],
  providers: [BranchesService, StoreConfigService],
  exports: [BranchesService, StoreConfigService],
})
export class StoresModule {}
