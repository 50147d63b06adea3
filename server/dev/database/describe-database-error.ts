const AUTHORIZATION_ERROR_CODES = ['28000', '28P01'];
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export function describeMissingPrivilege(roleName: string): string {
  return (
    `The PostgreSQL role "${roleName}" lacks the CREATEDB privilege, which development and tests need. Grant it:\n` +
    `  sudo -u postgres psql -c 'ALTER ROLE "${roleName}" CREATEDB'`
  );
}

/** Names the cause of a failed connection to `databaseUrl` and its fix. */
export function describeDatabaseError(error: unknown, databaseUrl: string): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const { host, username } = new URL(databaseUrl);
  if (code === 'ECONNREFUSED') {
    return (
      `PostgreSQL refused the connection at ${host}. Start it, or set DATABASE_URL to its address:\n` +
      '  sudo service postgresql start    (macOS: brew services start postgresql)'
    );
  }
  if (AUTHORIZATION_ERROR_CODES.includes(code) || message.startsWith('SASL')) {
    return (
      `PostgreSQL at ${host} rejected the login of "${username}". Put a valid role and password in DATABASE_URL, ` +
      'or unset it and give the default role its default password:\n' +
      `  sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"`
    );
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE && message.includes('create database')) {
    return describeMissingPrivilege(username);
  }
  return `PostgreSQL at ${host} failed: ${message}. Check DATABASE_URL.`;
}
