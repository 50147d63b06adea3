import { DataSource } from 'typeorm';
import { createExternalServices } from './config/external-services';
import { loadConfig } from './config/server-config';
import { createApp } from './create-app';
import { exitWithError } from './errors/exit-with-error';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const app = await createApp(config, createExternalServices(config));
  if (await app.get(DataSource).showMigrations()) {
    throw new Error('The database has pending migrations. Run "node dist/cli.js migrate" first.');
  }
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
}

startServer().catch(exitWithError);
