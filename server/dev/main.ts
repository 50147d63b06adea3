import { parseArgs } from 'node:util';
import { createExternalServices } from '../src/config/external-services';
import { loadConfig } from '../src/config/server-config';
import { createApp } from '../src/create-app';
import { exitWithError } from '../src/errors/exit-with-error';
import { migrateDatabase } from './database/admin-database';
import { isDatabaseSeeded, markDatabaseSeeded, recreateDatabase } from './database/dev-database';
import { DATABASE_NAME, DEV_ENVIRONMENT, SMTP_PORT } from './dev-settings';
import { DevModule } from './dev.module';
import { DevInbox } from './mail/dev-inbox';
import { seedDatabase } from './seed';
import { FakeBillingStore } from './subscriptions/fake-billing-store';

async function startDevServer(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const config = loadConfig(DEV_ENVIRONMENT);

  // Bound first: a second instance fails here, before it can reset the first one's database.
  const inbox = new DevInbox();
  await inbox.listen(SMTP_PORT);

  const needsSeed = flags.reset || !(await isDatabaseSeeded(DATABASE_NAME));
  if (needsSeed) {
    await recreateDatabase(DATABASE_NAME);
  }
  await migrateDatabase(DATABASE_NAME);

  const services = {
    ...createExternalServices(config),
    billingStores: { apple: new FakeBillingStore(), google: new FakeBillingStore() },
  };
  const app = await createApp(config, services, [DevModule.forRoot(inbox)]);
  // The browser preview has another origin. Phones do not enforce CORS, so production sends no such headers.
  app.enableCors({ methods: '*', exposedHeaders: '*', maxAge: 3600 });
  app.enableShutdownHooks();
  await app.init();

  if (needsSeed) {
    console.log(`Seeding the database ${DATABASE_NAME}`);
    await seedDatabase(app);
    await markDatabaseSeeded(DATABASE_NAME);
  }
  await app.listen(config.PORT, config.HOST);
  console.log(`API: ${await app.getUrl()}`);
}

startDevServer().catch(exitWithError);
