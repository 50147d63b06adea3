import type { EntityManager, EntityMetadata, EntityTarget, ObjectLiteral } from 'typeorm';

// SQL fragments made from entity metadata, for queries so frequent that the query builder would be most of their cost.

type Entity = EntityTarget<ObjectLiteral>;

function getStoredColumns(manager: EntityManager, entity: Entity): EntityMetadata['columns'] {
  return manager.dataSource.getMetadata(entity).columns.filter(column => !column.isVirtualProperty);
}

/** Returns `list_id AS "listId", ...` for a query on the entity's table, virtual columns included. */
export function getSelectList(
  manager: EntityManager,
  entity: Entity,
  omittedProperties: readonly string[] = [],
): string {
  const { columns, tableName } = manager.dataSource.getMetadata(entity);
  return columns
    .filter(({ propertyName }) => !omittedProperties.includes(propertyName))
    .map(
      ({ query, databaseName, propertyName }) =>
        `${query ? `(${query(tableName)})` : databaseName} AS "${propertyName}"`,
    )
    .join(', ');
}

/** Returns `name = source.name, ...` for the entity's columns outside its primary key. */
export function getAssignmentList(manager: EntityManager, entity: Entity, source: string): string {
  return getStoredColumns(manager, entity)
    .filter(column => !column.isPrimary)
    .map(({ databaseName }) => `${databaseName} = ${source}.${databaseName}`)
    .join(', ');
}

/** Returns the argument of `json_populate_recordset` that yields `values` as rows of the entity's table. */
export function toRecordSet(manager: EntityManager, entity: Entity, values: ObjectLiteral[]): string {
  const columns = getStoredColumns(manager, entity);
  return JSON.stringify(
    values.map(value => Object.fromEntries(columns.map(column => [column.databaseName, value[column.propertyName]]))),
  );
}
