import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { OnDomainEvent } from '../events/domain-events';
import type {
  AccountDeletingEvent,
  HouseholdEvent,
  MemberJoinedEvent,
  MemberLeftEvent,
  PeopleChangedEvent,
} from '../events/domain-events';
import { Household } from '../households/entities/household.entity';
import { PeopleService } from '../households/people.service';
import { StoreSet } from '../store-sets/entities/store-set.entity';
import { List } from './entities/list.entity';
import { checkConflicts } from './item-conflicts';
import { publishNotification } from './list-notifications';
import { findUnremovedItems, lockHouseholdLists } from './list-queries';
import { ListWriter } from './list-writer';

/** Keeps lists consistent with their household's members, people, subscription and default branches. */
@Injectable()
export class HouseholdListsService {
  constructor(
    private readonly peopleService: PeopleService,
    private readonly listWriter: ListWriter,
  ) {}

  /**
   * Gives each list without branches of its own its owner's defaults, else the household owner's. Where there are
   * none, `keepsBranches` makes the list's current branches its own instead of clearing them.
   */
  async applyDefaultBranches(
    manager: EntityManager,
    householdId: string,
    { keepsBranches = false } = {},
  ): Promise<void> {
    const { ownerId } = await manager.findOneByOrFail(Household, { id: householdId });
    const lists = (await lockHouseholdLists(manager, householdId)).filter(list => !list.hasOwnBranches);
    const storeSets = await manager.findBy(StoreSet, { userId: In([ownerId, ...lists.map(list => list.ownerId)]) });
    const branchIdsByUserId = new Map(storeSets.map(({ userId, branchIds }) => [userId, branchIds]));
    for (const list of lists) {
      const branchIds = branchIdsByUserId.get(list.ownerId) ?? branchIdsByUserId.get(ownerId) ?? [];
      if (isDeepStrictEqual(branchIds, list.branchIds)) continue;
      const changes = branchIds.length === 0 && keepsBranches ? { hasOwnBranches: true } : { branchIds };
      const items = await findUnremovedItems(manager, list.id);
      await this.listWriter.saveEdit(manager, { list, items }, { list: { ...list, ...changes }, items });
    }
  }

  @OnDomainEvent('peopleChanged')
  async recheckLists({ manager, householdId, addedRestrictions }: PeopleChangedEvent): Promise<void> {
    const lists = await lockHouseholdLists(manager, householdId);
    await this.recheckItems(manager, householdId, lists, value => !addedRestrictions.includes(value));
  }

  /** Raises the version of each shared list, because its delta carries `isReadOnly`. */
  @OnDomainEvent('subscriptionChanged')
  async republishSharedLists({ manager, householdId }: HouseholdEvent): Promise<void> {
    const lists = await lockHouseholdLists(manager, householdId);
    for (const list of lists.filter(({ isPrivate }) => !isPrivate))
      await this.listWriter.saveNextVersion(manager, list);
  }

  @OnDomainEvent('memberJoined')
  async moveListsOfJoiner({ manager, householdId, previousHouseholdId, userId }: MemberJoinedEvent): Promise<void> {
    await this.moveOwnLists(manager, userId, previousHouseholdId, householdId);
  }

  @OnDomainEvent('memberLeft')
  async divideListsOfLeaver({ manager, householdId, userId, ownerId, newHouseholdId }: MemberLeftEvent): Promise<void> {
    const sharedLists = await this.transferSharedLists(manager, householdId, userId, ownerId);
    await this.moveOwnLists(manager, userId, householdId, newHouseholdId);
    await this.applyDefaultBranches(manager, householdId, { keepsBranches: true });
    for (const { id: listId } of sharedLists) {
      await publishNotification(manager, { type: 'listRemoved', listId, householdId, userId });
    }
  }

  @OnDomainEvent('accountDeleting')
  async transferListsOfAccount({ manager, householdId, userId, successorId }: AccountDeletingEvent): Promise<void> {
    await publishNotification(manager, { type: 'accessChanged', userId });
    if (successorId === null) return;
    await this.transferSharedLists(manager, householdId, userId, successorId);
    // Without defaults of their own, the successor's lists would lose their branches.
    if (!(await manager.existsBy(StoreSet, { userId: successorId }))) {
      await manager.update(StoreSet, { userId }, { userId: successorId });
    }
    await this.applyDefaultBranches(manager, householdId, { keepsBranches: true });
  }

  /** Returns all of the household's shared lists. */
  private async transferSharedLists(
    manager: EntityManager,
    householdId: string,
    previousOwnerId: string,
    ownerId: string,
  ): Promise<List[]> {
    const sharedLists = (await lockHouseholdLists(manager, householdId)).filter(list => !list.isPrivate);
    for (const list of sharedLists.filter(candidate => candidate.ownerId === previousOwnerId)) {
      await this.listWriter.saveNextVersion(manager, { ...list, ownerId });
    }
    // Deleted lists hold the household's past items.
    await manager.update(List, { ownerId: previousOwnerId, isPrivate: false, isDeleted: true }, { ownerId });
    return sharedLists;
  }

  /** Makes the user's lists private lists of `householdId`. */
  private async moveOwnLists(
    manager: EntityManager,
    userId: string,
    previousHouseholdId: string,
    householdId: string,
  ): Promise<void> {
    await publishNotification(manager, { type: 'accessChanged', userId });
    const changes = { householdId, isPrivate: true };
    const lists = (await lockHouseholdLists(manager, previousHouseholdId)).filter(list => list.ownerId === userId);
    const movedLists: List[] = [];
    for (const list of lists) movedLists.push(await this.listWriter.saveNextVersion(manager, { ...list, ...changes }));
    await manager.update(List, { ownerId: userId, isDeleted: true }, changes);
    await this.recheckItems(manager, householdId, movedLists, () => false);
    await this.applyDefaultBranches(manager, householdId, { keepsBranches: true });
  }

  /**
   * Checks every item against the household's people, and drops the matches, which were chosen for other people. An
   * acceptance covers only the people whose conflict was shown, so it stays only if `isAcceptanceValid`.
   */
  private async recheckItems(
    manager: EntityManager,
    householdId: string,
    lists: List[],
    isAcceptanceValid: (value: string) => boolean,
  ): Promise<void> {
    const people = await this.peopleService.getRestrictions(householdId, manager);
    for (const list of lists) {
      const items = await findUnremovedItems(manager, list.id);
      const checkedItems = items.map(item =>
        checkConflicts(
          { ...item, acceptedConflicts: item.acceptedConflicts.filter(isAcceptanceValid), rowState: null },
          people,
        ),
      );
      await this.listWriter.saveEdit(manager, { list, items }, { list, items: checkedItems });
    }
  }
}
