import { createBillingStores } from '../subscriptions/create-billing-stores';
import { loadConfig } from './server-config';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://punnet@db.test/punnet',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Punnet <hello@punnet.test>',
  PUBLIC_URL: 'https://punnet.test/',
  PORT: '8080',
};

const loadConfigWith = overrides => loadConfig({ ...REQUIRED_ENVIRONMENT, ...overrides });

it.each(Object.keys(REQUIRED_ENVIRONMENT))('names %s when it is empty', name => {
  expect(() => loadConfigWith({ [name]: '' })).toThrow(`  ${name}: `);
});

it.each([
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.test:25'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfigWith({ [name]: value })).toThrow(`  ${name}: `);
});

it('drops the trailing slash of PUBLIC_URL', () => {
  expect(loadConfigWith({}).PUBLIC_URL).toBe('https://punnet.test');
});

it('has no billing store by default', () => {
  expect(createBillingStores(loadConfigWith({}))).toEqual({});
});

it.each([
  [{ APPLE_KEY_ID: 'key' }, 'Set all or none of APPLE_ISSUER_ID'],
  [{ GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json' }, 'GOOGLE_SERVICE_ACCOUNT_FILE: missing.json is unreadable'],
])('refuses the billing configuration %j', (overrides, expectedMessage) => {
  expect(() => createBillingStores(loadConfigWith(overrides))).toThrow(expectedMessage);
});
