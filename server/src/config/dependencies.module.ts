import { type DynamicModule, Module } from '@nestjs/common';
import { LanguageModel } from '../ai/language-model/language-model';
import { Mailer } from '../mail/mailer';
import { BILLING_STORES } from '../subscriptions/billing-store';
import type { ExternalServices } from './external-services';
import { SERVER_CONFIG } from './inject-config.decorator';
import type { ServerConfig } from './server-config';

/** Makes the entry point's arguments injectable in every module. */
@Module({})
export class DependenciesModule {
  static forRoot(config: ServerConfig, services: ExternalServices): DynamicModule {
    const providers = [
      { provide: SERVER_CONFIG, useValue: config },
      { provide: BILLING_STORES, useValue: services.billingStores },
      { provide: Mailer, useValue: services.mailer },
      { provide: LanguageModel, useValue: services.languageModel },
    ];
    return { module: DependenciesModule, global: true, providers, exports: providers };
  }
}
