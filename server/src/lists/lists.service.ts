import { HttpStatus, Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { DataSource, type EntityManager } from 'typeorm';
import { type AuthenticatedUser, canEditSharedRecords } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';
import { lockHousehold } from '../households/lock-household';
import { assertValidBranchIds, findDefaultStoreSet } from '../store-sets/branch-selection';
import type { ListDeltaDto } from './dto/list-delta.dto';
import type { CreateListDto, UpdateListDto } from './dto/save-list.dto';
import { ListItem } from './entities/list-item.entity';
import { List } from './entities/list.entity';
import { ITEM_CLASSIFIER_VERSION } from './item-classifier-version';
import { assertEditableList, canReadList, createListNotFoundException, requireReadableList } from './list-access';
import { publishNotification } from './list-notifications';
import { hasOutdatedMatches, ListPresenter } from './list-presenter';
import { findDelta, findUnremovedItems, lockList } from './list-queries';
import { ListWriter, MATCHES_OUTDATED_EVENT } from './list-writer';

function publishRemoval(manager: EntityManager, { id, householdId, ownerId, isPrivate }: List): Promise<void> {
  return publishNotification(manager, {
    type: 'listRemoved',
    listId: id,
    householdId,
    userId: isPrivate ? ownerId : null,
  });
}

@Injectable()
export class ListsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly listWriter: ListWriter,
    private readonly listPresenter: ListPresenter,
    private readonly emitter: EventEmitter2,
  ) {}

  /** Returns the items changed after version `since`, or the whole list without its removed items. */
  async getDelta(user: AuthenticatedUser, listId: string, since?: number): Promise<ListDeltaDto> {
    const delta = await findDelta(this.dataSource.manager, listId, since);
    if (!delta || !canReadList(user, delta.list)) throw createListNotFoundException();
    // The client is ahead of a database that was restored from a backup.
    if (since !== undefined && since > delta.list.version) return this.getDelta(user, listId);
    if (hasOutdatedMatches(delta.list)) this.emitter.emit(MATCHES_OUTDATED_EVENT, delta.list);
    return this.listPresenter.toDeltaDto(user, delta, since ?? 0);
  }

  async createList(user: AuthenticatedUser, { id, name, isPrivate }: CreateListDto): Promise<ListDeltaDto> {
    await this.dataSource.transaction(async manager => {
      // The lock keeps the defaults and the people from changing unseen by the new list.
      const household = await lockHousehold(manager, user.householdId);
      if (await manager.existsBy(List, { id })) return;
      const storeSet = await findDefaultStoreSet(manager, user.id, household.ownerId);
      await manager.insert(List, {
        id,
        name,
        householdId: household.id,
        ownerId: user.id,
        // After a lapse, a member could not edit a new shared list.
        isPrivate: isPrivate || !canEditSharedRecords(user),
        branchIds: storeSet?.branchIds ?? [],
        hasOwnBranches: false,
        matchedCatalogVersions: {},
        hasUnpricedRows: false,
        classifierVersion: ITEM_CLASSIFIER_VERSION,
        version: 1,
        updatedAt: new Date(),
        isDeleted: false,
      });
      await publishNotification(manager, {
        type: 'listChanged',
        listId: id,
        householdId: household.id,
        sinceVersion: 0,
      });
    });
    return this.getDelta(user, id);
  }

  async updateList(user: AuthenticatedUser, listId: string, changes: UpdateListDto): Promise<ListDeltaDto> {
    await this.dataSource.transaction(async manager => {
      const list = requireReadableList(user, await lockList(manager, listId));
      const { name = list.name, isPrivate = list.isPrivate, branchIds } = changes;
      if (isPrivate !== list.isPrivate && list.ownerId !== user.id) {
        throw new ApiException(HttpStatus.FORBIDDEN, 'notListOwner', 'Only the person who made this list can do that.');
      }
      const branchColumns = branchIds && (await this.getBranchColumns(manager, user, list, branchIds));
      const editedList = { ...list, name, isPrivate, ...branchColumns, updatedAt: new Date() };
      assertEditableList(user, list);
      assertEditableList(user, editedList);

      const items = branchIds ? await findUnremovedItems(manager, listId) : [];
      await this.listWriter.saveEdit(manager, { list, items }, { list: editedList, items });
      if (isPrivate && !list.isPrivate) await publishRemoval(manager, list);
    });
    return this.getDelta(user, listId);
  }

  deleteList(user: AuthenticatedUser, listId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const list = requireReadableList(user, await lockList(manager, listId));
      assertEditableList(user, list);
      await manager.update(List, listId, { isDeleted: true, name: '', cheapestTotal: null });
      await manager.delete(ListItem, { listId, checked: false });
      await manager.update(ListItem, { listId }, { status: 'removed', note: null, rowState: null });
      await publishRemoval(manager, list);
    });
  }

  private async getBranchColumns(
    manager: EntityManager,
    user: AuthenticatedUser,
    list: List,
    branchIds: string[],
  ): Promise<Pick<List, 'branchIds' | 'hasOwnBranches'>> {
    if (branchIds.length === 0) {
      const storeSet = await findDefaultStoreSet(manager, list.ownerId, user.householdOwnerId);
      return { branchIds: storeSet?.branchIds ?? [], hasOwnBranches: false };
    }
    await assertValidBranchIds(manager, branchIds);
    return { branchIds, hasOwnBranches: true };
  }
}
