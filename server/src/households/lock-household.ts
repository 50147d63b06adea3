import { type EntityManager, In } from 'typeorm';
import { createNotFoundException } from '../errors/api.exception';
import { Household } from './entities/household.entity';

/**
 * Serializes changes to the households' members, people and subscription until the transaction ends. Locking in id
 * order avoids deadlocks. Unlike FOR UPDATE, this mode does not block inserts that reference a household.
 */
export function lockHouseholds(manager: EntityManager, ids: string[]): Promise<Household[]> {
  return manager.find(Household, { where: { id: In(ids) }, order: { id: 'ASC' }, lock: { mode: 'for_no_key_update' } });
}

export async function lockHousehold(manager: EntityManager, id: string): Promise<Household> {
  const [household] = await lockHouseholds(manager, [id]);
  if (!household) {
    throw createNotFoundException();
  }
  return household;
}
