import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { OnDomainEvent } from '../events/domain-events';
import type { AccountDeletingEvent, HouseholdEvent, MemberJoinedEvent, MemberLeftEvent } from '../events/domain-events';
import { Household } from '../households/entities/household.entity';
import { PeopleService } from '../households/people.service';
import { StoreSet } from '../store-sets/entities/store-set.entity';
import { List } from './entities/list.entity';
import { checkConflicts } from './item-conflicts';
import { publishNotification } from './list-notifications';
import { findUnremovedItems, lockLists } from './list-queries';
import { ListWriter } from './list-writer';

/** Keeps lists in step with their household's members, people, subscription and default branches. */
@Injectable()
export class HouseholdListsService {
  constructor(
    private readonly peopleService: PeopleService,
    private readonly listWriter: ListWriter,
  ) {}

  /** Gives each list without branches of its own its owner's defaults, else those of `householdOwnerId`. */
  async applyDefaultBranches(manager: EntityManager, householdId: string, householdOwnerId: string): Promise<void> {
    const lists = await lockLists(manager, { householdId, isDeleted: false, hasOwnBranches: false });
    const storeSets = await manager.findBy(StoreSet, {
      userId: In([householdOwnerId, ...lists.map(list => list.ownerId)]),
    });
    const branchIdsByUserId = new Map(storeSets.map(({ userId, branchIds }) => [userId, branchIds]));
    for (const list of lists) {
      const branchIds = branchIdsByUserId.get(list.ownerId) ?? branchIdsByUserId.get(householdOwnerId) ?? [];
      const items = await findUnremovedItems(manager, list.id);
      await this.listWriter.saveEdit(manager, { list, items }, { list: { ...list, branchIds }, items });
    }
  }

  @OnDomainEvent('peopleChanged')
  async recheckLists({ manager, householdId }: HouseholdEvent): Promise<void> {
    await this.recheckItems(manager, householdId, await lockLists(manager, { householdId, isDeleted: false }));
  }

  /** Raises the version of each shared list, because its delta carries `isReadOnly`. */
  @OnDomainEvent('subscriptionChanged')
  async republishSharedLists({ manager, householdId }: HouseholdEvent): Promise<void> {
    for (const list of await lockLists(manager, { householdId, isDeleted: false, isPrivate: false })) {
      await this.listWriter.saveNextVersion(manager, list, []);
    }
  }

  @OnDomainEvent('memberJoined')
  async moveListsOfJoiner({ manager, householdId, userId }: MemberJoinedEvent): Promise<void> {
    await manager.update(List, { ownerId: userId }, { isPrivate: true });
    await this.moveOwnLists(manager, userId, householdId);
  }

  @OnDomainEvent('memberLeft')
  async divideListsOfLeaver({ manager, householdId, userId, ownerId, newHouseholdId }: MemberLeftEvent): Promise<void> {
    const sharedLists = await this.transferSharedLists(manager, householdId, userId, ownerId);
    await this.moveOwnLists(manager, userId, newHouseholdId);
    await this.applyDefaultBranches(manager, householdId, ownerId);
    for (const { id: listId } of sharedLists) {
      await publishNotification(manager, { type: 'listRemoved', listId, householdId, userId });
    }
  }

  @OnDomainEvent('accountDeleting')
  async transferListsOfAccount({ manager, householdId, userId, successorId }: AccountDeletingEvent): Promise<void> {
    await publishNotification(manager, { type: 'accessChanged', userId });
    if (successorId === null) return;
    await this.transferSharedLists(manager, householdId, userId, successorId);
    await this.applyDefaultBranches(manager, householdId, successorId);
  }

  /** Returns all of the household's shared lists. */
  private async transferSharedLists(
    manager: EntityManager,
    householdId: string,
    previousOwnerId: string,
    ownerId: string,
  ): Promise<List[]> {
    const lists = await lockLists(manager, { householdId, isPrivate: false });
    for (const list of lists.filter(candidate => candidate.ownerId === previousOwnerId)) {
      await this.listWriter.saveNextVersion(manager, { ...list, ownerId }, []);
    }
    return lists.filter(list => !list.isDeleted);
  }

  private async moveOwnLists(manager: EntityManager, userId: string, householdId: string): Promise<void> {
    await publishNotification(manager, { type: 'accessChanged', userId });
    const lists = (await lockLists(manager, { ownerId: userId })).map(list => ({ ...list, householdId }));
    for (const list of lists) await this.listWriter.saveNextVersion(manager, list, []);
    await this.recheckItems(manager, householdId, await lockLists(manager, { ownerId: userId, isDeleted: false }));
    const household = await manager.findOneByOrFail(Household, { id: householdId });
    await this.applyDefaultBranches(manager, householdId, household.ownerId);
  }

  /** Checks every item against the household's people, and drops the matches, which were chosen for other people. */
  private async recheckItems(manager: EntityManager, householdId: string, lists: List[]): Promise<void> {
    const people = await this.peopleService.getRestrictions(householdId, manager);
    for (const list of lists) {
      const items = await findUnremovedItems(manager, list.id);
      const checkedItems = items.map(item => ({ ...checkConflicts(item, people), rowState: null }));
      await this.listWriter.saveEdit(manager, { list, items }, { list, items: checkedItems });
    }
  }
}
