import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ChangePublisher } from '../events/change-publisher';
import { lockHousehold } from '../households/lock-household';
import { HouseholdListsService } from '../lists/household-lists.service';
import { BranchesService } from '../stores/branches.service';
import { assertValidBranchIds, findDefaultStoreSet } from './branch-selection';
import type { StoreSetDto } from './dto/store-set.dto';
import { StoreSet } from './entities/store-set.entity';

@Injectable()
export class StoreSetsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly branchesService: BranchesService,
    private readonly householdListsService: HouseholdListsService,
    private readonly changePublisher: ChangePublisher,
  ) {}

  async getStoreSet(user: AuthenticatedUser): Promise<StoreSetDto> {
    const storeSet = await findDefaultStoreSet(this.dataSource.manager, user.id, user.householdOwnerId);
    return {
      branches: await this.branchesService.getBranches(storeSet?.branchIds ?? []),
      isInherited: storeSet !== undefined && storeSet.userId !== user.id,
    };
  }

  async saveStoreSet(user: AuthenticatedUser, branchIds: string[]): Promise<StoreSetDto> {
    await this.dataSource.transaction(async manager => {
      await assertValidBranchIds(manager, branchIds);
      const household = await lockHousehold(manager, user.householdId);
      if (branchIds.length > 0) await manager.upsert(StoreSet, { userId: user.id, branchIds }, ['userId']);
      else await manager.delete(StoreSet, { userId: user.id });
      await this.householdListsService.applyDefaultBranches(manager, household.id);
      await this.changePublisher.publish(manager, { householdId: household.id }, 'stores');
    });
    return this.getStoreSet(user);
  }
}
