import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { Household } from './entities/household.entity';

const DEFAULT_HOUSEHOLD_NAME = 'Our household';

/** Returns the new household's id. The caller moves `ownerId` into it within the same transaction. */
export async function createHousehold(manager: EntityManager, ownerId: string): Promise<string> {
  const id = randomUUID();
  await manager.insert(Household, { id, ownerId, name: DEFAULT_HOUSEHOLD_NAME });
  return id;
}
