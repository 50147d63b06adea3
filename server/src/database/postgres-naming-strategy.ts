import { DefaultNamingStrategy, type Table } from 'typeorm';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Uses snake_case columns and PostgreSQL's default constraint names, so migrations need not name constraints. */
export class PostgresNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined): string {
    return customName ?? toSnakeCase(propertyName);
  }

  override primaryKeyName(table: Table | string): string {
    return this.buildName(table, [], 'pkey');
  }

  override uniqueConstraintName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'key');
  }

  override foreignKeyName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'fkey');
  }

  override indexName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'idx');
  }

  private buildName(table: Table | string, columnNames: string[], suffix: string): string {
    return [this.getTableName(table), ...columnNames, suffix].join('_');
  }
}
