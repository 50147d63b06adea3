import type { EntityManager } from 'typeorm';
import type { Chain } from '../stores/chains';

/** Serialises the writers of a chain's products until the transaction ends. Readers are not blocked. */
export async function lockChainCatalog(manager: EntityManager, chain: Chain): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`catalog:${chain}`]);
}
