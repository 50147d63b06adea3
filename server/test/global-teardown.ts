import { dropDatabase, findDatabaseNames } from '../dev/database/admin-database';
import { getTemplateName } from './test-database';

export default async function dropTestDatabases(): Promise<void> {
  const databaseNames = await findDatabaseNames(getTemplateName());
  await Promise.all(databaseNames.map(dropDatabase));
}
