import { type DynamicModule, Module } from '@nestjs/common';
import { AiModule } from './ai/ai.module';
import { AisleOrdersModule } from './aisle-orders/aisle-orders.module';
import { AuthModule } from './auth/auth.module';
import { CartRunsModule } from './cart-runs/cart-runs.module';
import { DependenciesModule } from './config/dependencies.module';
import type { ExternalServices } from './config/external-services';
import type { ServerConfig } from './config/server-config';
import { DatabaseModule } from './database/database.module';
import { EventsModule } from './events/events.module';
import { FoodsModule } from './foods/foods.module';
import { HealthModule } from './health/health.module';
import { HouseholdsModule } from './households/households.module';
import { HttpPipelineModule } from './http/http-pipeline.module';
import { ListsModule } from './lists/lists.module';
import { LiveModule } from './live/live.module';
import { LoggingModule } from './logging/logging.module';
import { MatchingModule } from './matching/matching.module';
import { PagesModule } from './pages/pages.module';
import { PricingModule } from './pricing/pricing.module';
import { RecipesModule } from './recipes/recipes.module';
import { StoreSetsModule } from './store-sets/store-sets.module';
import { StoresModule } from './stores/stores.module';
import { SubscriptionsModule } from './subscriptions/subscriptions.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    // One module a line, in alphabetical order.
    AiModule,
    AisleOrdersModule,
    AuthModule,
    CartRunsModule,
    EventsModule,
    FoodsModule,
    HealthModule,
    HouseholdsModule,
    HttpPipelineModule,
    ListsModule,
    LiveModule,
    LoggingModule,
    MatchingModule,
    PagesModule,
    PricingModule,
    RecipesModule,
    StoreSetsModule,
    StoresModule,
    SubscriptionsModule,
    UsersModule,
  ],
})
export class AppModule {
  static forRoot(config: ServerConfig, services: ExternalServices, extraModules: DynamicModule[] = []): DynamicModule {
    return {
      module: AppModule,
      imports: [
        DependenciesModule.forRoot(config, services),
        DatabaseModule.forRoot(config.DATABASE_URL),
        ...extraModules,
      ],
    };
  }
}
