import type { EntityManager } from 'typeorm';
import { createNotFoundException } from '../errors/api.exception';
import { User } from './entities/user.entity';

/** Keeps the user in their household until the transaction ends. Lock a user before any household. */
export async function lockUser(manager: EntityManager, id: string): Promise<User> {
  const user = await manager.findOne(User, { where: { id }, lock: { mode: 'for_no_key_update' } });
  if (!user) {
    throw createNotFoundException();
  }
  return user;
}
