import type { Mailer } from '../mail/mailer';
import { SmtpMailer } from '../mail/smtp-mailer';
import type { BillingStores } from '../subscriptions/billing-store';
import { createBillingStores } from '../subscriptions/create-billing-stores';
import type { ServerConfig } from './server-config';

/** The server's clients of outside systems. An entry point passes them to `createApp`. */
export interface ExternalServices {
  billingStores: BillingStores;
  mailer: Mailer;
}

export function createExternalServices(config: ServerConfig): ExternalServices {
  return {
    billingStores: createBillingStores(config),
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  };
}
