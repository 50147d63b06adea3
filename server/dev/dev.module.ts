import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from '../src/auth/auth.module';
import { AccountFactoryModule } from './accounts/account-factory.module';
import { DevAccountsController } from './accounts/dev-accounts.controller';
import { DevInbox } from './mail/dev-inbox';
import { DevRecipePagesController } from './recipes/dev-recipe-pages.controller';
import { SupermarketsModule } from './supermarkets/supermarkets.module';

@Module({
  imports: [AccountFactoryModule, AuthModule, SupermarketsModule],
  controllers: [DevAccountsController, DevRecipePagesController],
})
export class DevModule {
  static forRoot(inbox: DevInbox): DynamicModule {
    return { module: DevModule, providers: [{ provide: DevInbox, useValue: inbox }] };
  }
}
