import { randomBytes } from 'node:crypto';
import { createDatabase, migrateDatabase } from '../dev/database/admin-database';

/** Migrates one template database for the run. Each test file clones it. */
export default async function createTemplateDatabase(): Promise<void> {
  const templateName = `punnet_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  await createDatabase(templateName);
  await migrateDatabase(templateName);
}
