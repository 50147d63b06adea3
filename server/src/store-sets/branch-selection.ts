import { HttpStatus } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { ApiException } from '../errors/api.exception';
import { Branch } from '../stores/entities/branch.entity';
import { StoreSet } from './entities/store-set.entity';

export async function assertValidBranchIds(manager: EntityManager, branchIds: string[]): Promise<void> {
  const branches = await manager.findBy(Branch, { id: In(branchIds) });
  if (branches.length < new Set(branchIds).size) {
    throw new ApiException(HttpStatus.BAD_REQUEST, 'unknownBranch', "We couldn't find one of those stores.");
  }
  if (new Set(branches.map(branch => branch.chain)).size < branchIds.length) {
    throw new ApiException(HttpStatus.BAD_REQUEST, 'duplicateChain', 'Choose one store from each supermarket.');
  }
}

/** Returns the defaults of `userId`, else those of `householdOwnerId`. */
export async function findDefaultStoreSet(
  manager: EntityManager,
  userId: string,
  householdOwnerId: string,
): Promise<StoreSet | undefined> {
  const storeSets = await manager.findBy(StoreSet, { userId: In([userId, householdOwnerId]) });
  return storeSets.find(storeSet => storeSet.userId === userId) ?? storeSets[0];
}
