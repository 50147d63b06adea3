import { exitWithError } from '../../src/errors/exit-with-error';
import { queryAsAdmin } from './admin-database';
import { describeMissingPrivilege } from './describe-database-error';

async function checkDatabase(): Promise<void> {
  const [unprivilegedRole] = await queryAsAdmin<{ rolname: string }>(
    'SELECT rolname FROM pg_roles WHERE rolname = current_user AND NOT (rolcreatedb OR rolsuper)',
  );
  if (unprivilegedRole) {
    throw new Error(describeMissingPrivilege(unprivilegedRole.rolname));
  }
}

checkDatabase().catch(exitWithError);
