import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../../src/database/data-source-options';
import { exitWithError } from '../../src/errors/exit-with-error';
import { createDatabase, dropDatabase, getDatabaseUrl } from './admin-database';

/** Returns the statements that would turn the migrated schema into the one that the entities declare. */
async function findSchemaDifferences(databaseName: string): Promise<string[]> {
  const dataSource = await new DataSource(createDataSourceOptions(getDatabaseUrl(databaseName))).initialize();
  try {
    await dataSource.runMigrations();
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
    return upQueries.map(({ query }) => query);
  } finally {
    await dataSource.destroy();
  }
}

async function checkMigrations(): Promise<void> {
  const databaseName = `punnet_migration_check_${process.pid}`;
  await createDatabase(databaseName);
  const differences = await findSchemaDifferences(databaseName).finally(() => dropDatabase(databaseName));
  if (differences.length > 0) {
    throw new Error(['The migrations do not match the entities. Missing statements:', ...differences].join('\n'));
  }
  console.log('The migrations match the entities.');
}

checkMigrations().catch(exitWithError);
