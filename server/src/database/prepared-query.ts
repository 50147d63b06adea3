import type { PoolClient } from 'pg';
import { QueryFailedError, type EntityManager } from 'typeorm';

const statementNamesBySql = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

/**
 * Like `manager.query`, but PostgreSQL parses and plans `sql` once for each connection, which TypeORM has no option for.
 * Statements are never deallocated, so `sql` must not contain values.
 */
export async function runPreparedQuery<Rows extends object[]>(
  manager: EntityManager,
  sql: string,
  parameters: unknown[],
): Promise<Rows> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client: PoolClient = await queryRunner.connect();
    const { rows } = await client
      .query({ name: getStatementName(sql), text: sql, values: parameters })
      .catch((error: Error) => Promise.reject(new QueryFailedError(sql, parameters, error)));
    return rows as Rows;
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
}
