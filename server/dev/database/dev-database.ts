import { escapeIdentifier } from 'pg';
import { createDatabase, dropDatabase, queryAsAdmin } from './admin-database';

// The marker is written last, so an interrupted seed starts again from an empty database.
const SEEDED_MARKER = 'Seeded for Punnet development';

export async function isDatabaseSeeded(databaseName: string): Promise<boolean> {
  const rows = await queryAsAdmin(
    "SELECT 1 FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [databaseName, SEEDED_MARKER],
  );
  return rows.length > 0;
}

export async function markDatabaseSeeded(databaseName: string): Promise<void> {
  await queryAsAdmin(`COMMENT ON DATABASE ${escapeIdentifier(databaseName)} IS '${SEEDED_MARKER}'`);
}

export async function recreateDatabase(databaseName: string): Promise<void> {
  if (!databaseName.startsWith('punnet_')) {
    throw new Error(
      `DEV_DATABASE_NAME must start with "punnet_", because it gets dropped. Received "${databaseName}".`,
    );
  }
  await dropDatabase(databaseName);
  await createDatabase(databaseName);
}
