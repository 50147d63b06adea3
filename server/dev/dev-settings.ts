import type { Environment } from '../src/config/server-config';
import { DEV_CHAIN_ENVIRONMENT } from './catalog/chains';
import { getDatabaseUrl } from './database/admin-database';
import { createSites, getSiteEnvironment } from './supermarkets/sites';

/** Shifts every port and names a separate database, so that several checkouts can run at once. */
const PORT_OFFSET = Number(process.env.PORT_OFFSET || 0);
const HOST = process.env.HOST || '127.0.0.1';

export const API_PORT = 4000 + PORT_OFFSET;
export const SMTP_PORT = 4025 + PORT_OFFSET;
export const SITES = createSites(API_PORT);
export const PREVIEW_URL = `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${5173 + PORT_OFFSET}`;
export const DATABASE_NAME =
  process.env.DEV_DATABASE_NAME || (PORT_OFFSET ? `punnet_dev_${PORT_OFFSET}` : 'punnet_dev');

export const DEV_ENVIRONMENT: Environment = {
  // Invite links are built from PUBLIC_URL, so in development they open the browser preview.
  PUBLIC_URL: PREVIEW_URL,
  MAIL_FROM: 'Punnet <hello@punnet.test>',
  LOG_LEVEL: 'warn',
  ...DEV_CHAIN_ENVIRONMENT,
  ...getSiteEnvironment(SITES),
  PUBLIC_RATE_LIMIT_PER_MINUTE: '100000',
  ...process.env,
  DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  HOST,
  PORT: String(API_PORT),
};
