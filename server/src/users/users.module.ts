import { Module } from '@nestjs/common';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module';
import { AccountDeletionService } from './account-deletion.service';
import { UsersController } from './users.controller';
import { UsersService } from './users.service';

@Module({
  imports: [SubscriptionsModule],
  controllers: [UsersController],
  providers: [AccountDeletionService, UsersService],
  exports: [UsersService],
})
export class UsersModule {}
