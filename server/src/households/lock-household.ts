import type { EntityManager } from 'typeorm';
import { createNotFoundException } from '../errors/api.exception';
import { Household } from './entities/household.entity';

/** Serializes changes to a household's members, people and subscription until the transaction ends. */
export async function lockHousehold(manager: EntityManager, id: string): Promise<Household> {
  // Unlike FOR UPDATE, this mode does not block inserts that reference the household.
  const household = await manager.findOne(Household, { where: { id }, lock: { mode: 'for_no_key_update' } });
  if (!household) {
    throw createNotFoundException();
  }
  return household;
}
