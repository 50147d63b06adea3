import { z } from 'zod';
import { cartEnvironmentShape } from '../cart-runs/cart-environment';
import { storeEnvironmentShape } from '../stores/store-environment';

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

/** Each variable is described in docs/configuration.md. */
const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: httpUrl.transform(url => url.replace(/\/+$/, '')),
  PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535),
  HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(600),
  PUBLIC_RATE_LIMIT_PER_MINUTE: positiveInteger.default(120),
  TRUSTED_PROXIES: z.string().optional(),
  LANGUAGE_MODEL_URL: httpUrl.transform(url => url.replace(/\/+$/, '')).optional(),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  LANGUAGE_MODEL_TIMEOUT_MS: positiveInteger.default(20_000),
  ...storeEnvironmentShape,
  ...cartEnvironmentShape,
  SUPPORT_EMAIL: z.email().optional(),
  APPLE_BUNDLE_ID: z.string().default('app.punnet'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  APP_STORE_URL: httpUrl.optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.punnet'),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().optional(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PLAY_STORE_URL: httpUrl.optional(),
});

export type Environment = Record<string, string | undefined>;
export type ServerConfig = z.infer<typeof environmentSchema>;

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function loadConfig(environment: Environment): ServerConfig {
  return parseEnvironment(environmentSchema, environment);
}
