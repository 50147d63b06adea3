import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { DataSource } from 'typeorm';
import { AccountFactory, type AccountOptions } from '../dev/accounts/account-factory';
import { AccountFactoryModule } from '../dev/accounts/account-factory.module';
import { createExternalServices, type ExternalServices } from '../src/config/external-services';
import { type Environment, loadConfig } from '../src/config/server-config';
import { createApp } from '../src/create-app';
import type { SubscriptionStatus } from '../src/households/household.types';
import type { AccountDto } from '../src/users/dto/account.dto';
import { InMemoryMailer } from './in-memory-mailer';
import { createTestDatabase } from './test-database';

export interface TestServerOptions {
  /** Pass another server's `DATABASE_URL` to run a second process on the same database. */
  environment?: Environment;
  services?: Partial<ExternalServices>;
}

/** `api` sends the user's token: `await user.api.get('/me').expect(200)`. */
export type TestUser = AccountDto & { token: string; api: supertest.Agent };

const TEST_ENVIRONMENT: Environment = {
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'hello@punnet.test',
  PUBLIC_URL: 'https://punnet.test',
  PORT: '0',
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '1000000',
  PUBLIC_RATE_LIMIT_PER_MINUTE: '1000000',
};

/** The real server on its own database, listening on a free loopback port. */
export class TestServer {
  readonly mailer = new InMemoryMailer();
  app!: NestFastifyApplication;
  databaseUrl!: string;
  url!: string;

  get dataSource(): DataSource {
    return this.app.get(DataSource);
  }

  /** Sends requests without a token. */
  get api(): supertest.Agent {
    return supertest.agent(this.url);
  }

  async start({ environment, services }: TestServerOptions = {}): Promise<this> {
    this.databaseUrl = environment?.DATABASE_URL ?? (await createTestDatabase());
    const config = loadConfig({ ...TEST_ENVIRONMENT, ...environment, DATABASE_URL: this.databaseUrl });
    const allServices = { ...createExternalServices(config), mailer: this.mailer, ...services };
    this.app = await createApp(config, allServices, [{ module: AccountFactoryModule }]);
    await this.app.listen(config.PORT, config.HOST);
    this.url = await this.app.getUrl();
    return this;
  }

  async stop(): Promise<void> {
    await this.app.close();
  }

  async createUser(options?: AccountOptions): Promise<TestUser> {
    const { token, account } = await this.app.get(AccountFactory).createAccount(options);
    return { ...account, token, api: this.api.auth(token, { type: 'bearer' }) };
  }

  /** Creates an owner and one member with an active subscription. `ownerOptions` can change that status. */
  async createHousehold(ownerOptions?: AccountOptions): Promise<{ owner: TestUser; member: TestUser }> {
    const owner = await this.createUser({ displayName: 'Maya', subscriptionStatus: 'active', ...ownerOptions });
    const member = await this.createUser({
      displayName: 'Jordan',
      householdId: owner.householdId,
      hasAiConsent: owner.hasAiConsent,
    });
    return { owner, member };
  }

  setSubscriptionStatus(householdId: string, status: SubscriptionStatus): Promise<void> {
    return this.app.get(AccountFactory).setSubscriptionStatus(householdId, status);
  }
}

/** Runs one server for the enclosing file or `describe`. Tests stay independent by creating their own users. */
export function useTestServer(
  getOptions: () => TestServerOptions | Promise<TestServerOptions> = () => ({}),
): TestServer {
  const server = new TestServer();
  beforeAll(async () => server.start(await getOptions()));
  afterAll(() => server.stop());
  return server;
}
