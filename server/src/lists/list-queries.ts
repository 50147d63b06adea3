import type { EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { getAssignmentList, getSelectList, toRecordSet } from '../database/entity-sql';
import { runPreparedQuery } from '../database/prepared-query';
import { ListItem } from './entities/list-item.entity';
import { List } from './entities/list.entity';
import { LIST_CHANNEL, type ListChangedNotification } from './list-notifications';

/** No client sees these, and they are up to a fifth of an item's size. */
const INTERNAL_ITEM_PROPERTIES = [
  'listId',
  'isPriceRequested',
  'selectedProductIds',
  'purchaseQuantities',
  'fieldTimestamps',
  'operationIds',
] as const;

export type PublicItem = Omit<ListItem, (typeof INTERNAL_ITEM_PROPERTIES)[number]>;

/** A list with some of its items. */
export interface ListState<Item = ListItem> {
  list: List;
  items: Item[];
}

export interface ItemStatistics {
  itemCount: number;
  lastPosition: number;
}

const IS_UNREMOVED = "status <> 'removed'";

/** Frees the locks of a process whose host fails without closing its database connections. */
const IDLE_TIMEOUT_SETTING = "set_config('idle_in_transaction_session_timeout', '15s', true)";

function selectLists(manager: EntityManager, clauses: string, parameters: unknown[]): Promise<List[]> {
  return runPreparedQuery(manager, `SELECT ${getSelectList(manager, List)} FROM lists ${clauses}`, parameters);
}

/** Locks in the order of ids, so that two such transactions cannot deadlock. */
function lockLists(manager: EntityManager, condition: string, parameters: unknown[]): Promise<List[]> {
  const clauses = `CROSS JOIN ${IDLE_TIMEOUT_SETTING} WHERE ${condition} ORDER BY id FOR NO KEY UPDATE OF lists`;
  return selectLists(manager, clauses, parameters);
}

/** The query's one value is the JSON array of the items of list `$1` that meet `condition`. */
function getItemsQuery(manager: EntityManager, condition: string, omittedProperties?: readonly string[]): string {
  return `SELECT coalesce(json_agg(item), '[]') AS items FROM (
    SELECT ${getSelectList(manager, ListItem, omittedProperties)} FROM list_items WHERE list_id = $1 AND (${condition}) ORDER BY position
  ) item`;
}

/** JSON holds `updatedAt` as a string. */
function reviveItem<Item extends PublicItem>(item: Item): Item {
  return { ...item, updatedAt: new Date(item.updatedAt) };
}

async function selectItems(manager: EntityManager, condition: string, parameters: unknown[]): Promise<ListItem[]> {
  const [{ items }] = await runPreparedQuery<[{ items: ListItem[] }]>(
    manager,
    getItemsQuery(manager, condition),
    parameters,
  );
  return items.map(reviveItem);
}

export async function findList(manager: EntityManager, id: string): Promise<List | undefined> {
  return (await selectLists(manager, 'WHERE id = $1', [id]))[0];
}

export function findReadableLists(manager: EntityManager, user: AuthenticatedUser): Promise<List[]> {
  const clauses =
    'WHERE household_id = $1 AND NOT is_deleted AND (NOT is_private OR owner_id = $2) ORDER BY updated_at DESC, id';
  return selectLists(manager, clauses, [user.householdId, user.id]);
}

/** Serializes changes to the list and its items until the transaction ends. */
export async function lockList(manager: EntityManager, id: string): Promise<List | undefined> {
  return (await lockLists(manager, 'id = $1', [id]))[0];
}

export function lockHouseholdLists(manager: EntityManager, householdId: string): Promise<List[]> {
  return lockLists(manager, 'household_id = $1 AND NOT is_deleted', [householdId]);
}

/** Reads a list and its items in one snapshot. */
async function selectListWithItems<Item extends PublicItem>(
  manager: EntityManager,
  itemsQuery: string,
  parameters: unknown[],
): Promise<ListState<Item> | undefined> {
  const [record] = await runPreparedQuery<(List & { items: Item[] })[]>(
    manager,
    `SELECT ${getSelectList(manager, List)}, (${itemsQuery}) AS items FROM lists WHERE id = $1`,
    parameters,
  );
  if (!record) return undefined;
  const { items, ...list } = record;
  return { list, items: items.map(reviveItem) };
}

/** Returns the list with its unremoved items. */
export function findListState(manager: EntityManager, listId: string): Promise<ListState | undefined> {
  return selectListWithItems(manager, getItemsQuery(manager, IS_UNREMOVED), [listId]);
}

/** Returns, for a client, the list with its items changed after `sinceVersion`, or else its unremoved items. */
export function findDelta(
  manager: EntityManager,
  listId: string,
  sinceVersion?: number,
): Promise<ListState<PublicItem> | undefined> {
  const [condition, parameters] =
    sinceVersion === undefined ? [IS_UNREMOVED, [listId]] : ['version > $2', [listId, sinceVersion]];
  return selectListWithItems(manager, getItemsQuery(manager, condition, INTERNAL_ITEM_PROPERTIES), parameters);
}

export function findUnremovedItems(manager: EntityManager, listId: string): Promise<ListItem[]> {
  return selectItems(manager, IS_UNREMOVED, [listId]);
}

export function findChangedItems(manager: EntityManager, listId: string, sinceVersion: number): Promise<ListItem[]> {
  return selectItems(manager, 'version > $2', [listId, sinceVersion]);
}

/** Returns the items with `itemIds`, and every unremoved item that has one of their merge keys or of `mergeKeys`. */
export function findRelatedItems(
  manager: EntityManager,
  listId: string,
  itemIds: string[],
  mergeKeys: string[],
): Promise<ListItem[]> {
  const allMergeKeys = '$3::text[] || ARRAY(SELECT merge_key FROM list_items WHERE list_id = $1 AND id = ANY($2))';
  const condition = `id = ANY($2) OR (${IS_UNREMOVED} AND merge_key = ANY(${allMergeKeys}))`;
  return selectItems(manager, condition, [listId, itemIds, mergeKeys]);
}

export async function getItemStatistics(manager: EntityManager, listId: string): Promise<ItemStatistics> {
  const [statistics] = await runPreparedQuery<[ItemStatistics]>(
    manager,
    `SELECT count(*)::integer AS "itemCount", coalesce(max(position), 0) AS "lastPosition"
    FROM list_items WHERE list_id = $1 AND ${IS_UNREMOVED}`,
    [listId],
  );
  return statistics;
}

/** Updates the list, upserts `items` and sends `notification`, in one round trip. */
export async function writeList(
  manager: EntityManager,
  { list, items }: ListState,
  notification: ListChangedNotification,
): Promise<void> {
  await runPreparedQuery(
    manager,
    `WITH updated_list AS (
      UPDATE lists SET ${getAssignmentList(manager, List, 'edited')}
      FROM json_populate_recordset(NULL::lists, $2) edited WHERE lists.id = $1
    ), upserted_items AS (
      INSERT INTO list_items SELECT * FROM json_populate_recordset(NULL::list_items, $3)
      ON CONFLICT (list_id, id) DO UPDATE SET ${getAssignmentList(manager, ListItem, 'excluded')}
    )
    SELECT pg_notify($4, $5)`,
    [
      list.id,
      toRecordSet(manager, List, [list]),
      toRecordSet(manager, ListItem, items),
      LIST_CHANNEL,
      JSON.stringify(notification),
    ],
  );
}
