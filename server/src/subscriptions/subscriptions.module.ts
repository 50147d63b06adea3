import { Module } from '@nestjs/common';
import { PurchaseRereadService } from './purchase-reread.service';
import { SubscriptionStatusService } from './subscription-status.service';
import { SubscriptionsController } from './subscriptions.controller';
import { SubscriptionsService } from './subscriptions.service';

@Module({
  controllers: [SubscriptionsController],
  providers: [PurchaseRereadService, SubscriptionStatusService, SubscriptionsService],
  exports: [SubscriptionStatusService],
})
export class SubscriptionsModule {}
