import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl } from '../dev/database/admin-database';

export function getTemplateName(): string {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  if (!templateName) {
    throw new Error('TEST_TEMPLATE_DATABASE is not set: the global setup has not run.');
  }
  return templateName;
}

/** Returns the URL of a new, migrated database, which the global teardown drops. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `${getTemplateName()}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, getTemplateName());
  return getDatabaseUrl(databaseName);
}
