import { ChatCompletionsModel } from '../ai/language-model/chat-completions-model';
import type { LanguageModel } from '../ai/language-model/language-model';
import type { Mailer } from '../mail/mailer';
import { SmtpMailer } from '../mail/smtp-mailer';
import type { BillingStores } from '../subscriptions/billing-store';
import { createBillingStores } from '../subscriptions/create-billing-stores';
import type { ServerConfig } from './server-config';

/** The server's clients of outside systems. An entry point passes them to `createApp`. */
export interface ExternalServices {
  billingStores: BillingStores;
  mailer: Mailer;
  languageModel: LanguageModel | null;
}

function createLanguageModel(config: ServerConfig): LanguageModel | null {
  if (!config.LANGUAGE_MODEL_URL) return null;
  return new ChatCompletionsModel({
    baseUrl: config.LANGUAGE_MODEL_URL,
    modelName: config.LANGUAGE_MODEL_NAME,
    apiKey: config.LANGUAGE_MODEL_API_KEY,
    timeoutMs: config.LANGUAGE_MODEL_TIMEOUT_MS,
  });
}

export function createExternalServices(config: ServerConfig): ExternalServices {
  return {
    billingStores: createBillingStores(config),
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    languageModel: createLanguageModel(config),
  };
}
