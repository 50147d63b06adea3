import { extname, join } from 'node:path';
import type { DataSourceOptions } from 'typeorm';
import { PostgresNamingStrategy } from './postgres-naming-strategy';

const SOURCE_DIRECTORY = join(__dirname, '..');
const FILE_EXTENSION = extname(__filename);
const CONNECT_TIMEOUT_MS = 10_000;

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    applicationName: 'punnet',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
    entities: [join(SOURCE_DIRECTORY, `*/entities/*.entity${FILE_EXTENSION}`)],
    migrations: [join(SOURCE_DIRECTORY, `migrations/*${FILE_EXTENSION}`)],
  };
}
