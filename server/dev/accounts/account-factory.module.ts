import { Module } from '@nestjs/common';
import { AuthModule } from '../../src/auth/auth.module';
import { SubscriptionsModule } from '../../src/subscriptions/subscriptions.module';
import { UsersModule } from '../../src/users/users.module';
import { AccountFactory } from './account-factory';

@Module({
  imports: [AuthModule, SubscriptionsModule, UsersModule],
  providers: [AccountFactory],
  exports: [AccountFactory],
})
export class AccountFactoryModule {}
