import { MoreThan, Not, type EntityManager, type FindOptionsWhere } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ListItem } from './entities/list-item.entity';
import { List } from './entities/list.entity';

export function findList(manager: EntityManager, id: string): Promise<List | null> {
  return manager.findOneBy(List, { id });
}

/** Serializes changes to the list and its items until the transaction ends. */
export function lockList(manager: EntityManager, id: string): Promise<List | null> {
  return manager.findOne(List, { where: { id }, lock: { mode: 'for_no_key_update' } });
}

/** Locks in the order of ids, so that two transactions cannot deadlock. */
export function lockLists(manager: EntityManager, where: FindOptionsWhere<List>): Promise<List[]> {
  return manager.find(List, { where, order: { id: 'ASC' }, lock: { mode: 'for_no_key_update' } });
}

export function findReadableLists(manager: EntityManager, user: AuthenticatedUser): Promise<List[]> {
  const where = { householdId: user.householdId, isDeleted: false };
  return manager.find(List, {
    where: [
      { ...where, isPrivate: false },
      { ...where, ownerId: user.id },
    ],
    order: { updatedAt: 'DESC', id: 'ASC' },
  });
}

export function findUnremovedItems(manager: EntityManager, listId: string): Promise<ListItem[]> {
  return manager.find(ListItem, { where: { listId, status: Not('removed') }, order: { position: 'ASC' } });
}

export function findChangedItems(manager: EntityManager, listId: string, sinceVersion: number): Promise<ListItem[]> {
  return manager.find(ListItem, { where: { listId, version: MoreThan(sinceVersion) }, order: { position: 'ASC' } });
}

/** Returns the items with `itemIds`, and every unremoved item that has one of their merge keys or of `mergeKeys`. */
export function findRelatedItems(
  manager: EntityManager,
  listId: string,
  itemIds: string[],
  mergeKeys: string[],
): Promise<ListItem[]> {
  return manager
    .createQueryBuilder(ListItem, 'item')
    .where(
      `list_id = :listId AND (id = ANY(:itemIds) OR status <> 'removed' AND merge_key = ANY(
        CAST(:mergeKeys AS text[]) || ARRAY(SELECT merge_key FROM list_items WHERE list_id = :listId AND id = ANY(:itemIds))
      ))`,
      { listId, itemIds, mergeKeys },
    )
    .getMany();
}

export interface ItemStatistics {
  itemCount: number;
  lastPosition: number;
}

export async function getItemStatistics(manager: EntityManager, listId: string): Promise<ItemStatistics> {
  const [statistics] = await manager.query<[ItemStatistics]>(
    `SELECT count(*)::integer AS "itemCount", coalesce(max(position), 0) AS "lastPosition"
    FROM list_items WHERE list_id = $1 AND status <> 'removed'`,
    [listId],
  );
  return statistics;
}
