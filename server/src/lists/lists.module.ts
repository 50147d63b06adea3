import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { StoresModule } from '../stores/stores.module';
import { HouseholdListsService } from './household-lists.service';
import { ItemReclassificationService } from './item-reclassification.service';
import { ListPresenter } from './list-presenter';
import { ListSummariesService } from './list-summaries.service';
import { ListWriter } from './list-writer';
import { ListsController } from './lists.controller';
import { ListsService } from './lists.service';
import { OperationsService } from './operations/operations.service';
import { PastItemsService } from './past-items.service';

@Module({
  imports: [HouseholdsModule, StoresModule],
  controllers: [ListsController],
  providers: [
    HouseholdListsService,
    ItemReclassificationService,
    ListPresenter,
    ListsService,
    ListSummariesService,
    ListWriter,
    OperationsService,
    PastItemsService,
  ],
  exports: [HouseholdListsService, ListPresenter, ListWriter],
})
export class ListsModule {}
