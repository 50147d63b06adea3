import { Module } from '@nestjs/common';
import { ListsModule } from '../lists/lists.module';
import { StoresModule } from '../stores/stores.module';
import { StoreSetsController } from './store-sets.controller';
import { StoreSetsService } from './store-sets.service';

@Module({ imports: [ListsModule, StoresModule], controllers: [StoreSetsController], providers: [StoreSetsService] })
export class StoreSetsModule {}
