import { Client, escapeIdentifier } from 'pg';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../../src/database/data-source-options';
import { describeDatabaseError } from './describe-database-error';

/** The PostgreSQL server on which development and tests create their own databases. */
const ADMIN_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432';
const CONNECT_TIMEOUT_MS = 10_000;

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryAsAdmin<Row extends object>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, parameters)).rows;
  } catch (error) {
    throw new Error(describeDatabaseError(error, ADMIN_URL), { cause: error });
  } finally {
    await client.end();
  }
}

export async function findDatabaseNames(prefix: string): Promise<string[]> {
  const sql = 'SELECT datname FROM pg_database WHERE starts_with(datname, $1)';
  const rows = await queryAsAdmin<{ datname: string }>(sql, [prefix]);
  return rows.map(row => row.datname);
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await queryAsAdmin(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryAsAdmin(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function migrateDatabase(databaseName: string): Promise<void> {
  const dataSource = new DataSource({ ...createDataSourceOptions(getDatabaseUrl(databaseName)), entities: [] });
  await dataSource.initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
