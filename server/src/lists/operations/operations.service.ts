import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../../auth/authenticated-user';
import { PeopleService } from '../../households/people.service';
import type { ApplyOperationsDto, OperationsResultDto, RejectedOperationDto } from '../dto/operation.dto';
import type { ListItem } from '../entities/list-item.entity';
import { checkConflicts } from '../item-conflicts';
import { describeItem } from '../item-food';
import { getEditDeadline, requireReadableList } from '../list-access';
import { ListPresenter } from '../list-presenter';
import { findChangedItems, findRelatedItems, getItemStatistics, lockList, type ListState } from '../list-queries';
import { ListWriter } from '../list-writer';
import { mergeItems } from '../merge-items';
import { applyOperations } from './apply-operations';
import { rememberSelections } from './remember-selections';
import { validateOperations, type Operation } from './validate-operations';

/** Returns each merge key that the operation can give its item, whose stored `isPlain` and `unit` are not yet read. */
function getPossibleMergeKeys({ fields: { text, isPlain, unit } }: Operation): string[] {
  if (text === undefined) return [];
  const plainValues = isPlain === undefined ? [false, true] : [isPlain];
  const units = unit === undefined ? [null, 'can'] : [unit];
  return plainValues.flatMap(plainValue => units.map(itemUnit => describeItem(text, plainValue, itemUnit).mergeKey));
}

function canAddItem({ fields }: Operation): boolean {
  return fields.text !== undefined || fields.status === 'confirmed';
}

function canChangeConflicts({ fields }: Operation): boolean {
  const { text, note, status, acceptedConflicts } = fields;
  return text !== undefined || note !== undefined || status === 'confirmed' || acceptedConflicts !== undefined;
}

@Injectable()
export class OperationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
    private readonly listWriter: ListWriter,
    private readonly listPresenter: ListPresenter,
  ) {}

  /** Returns the changes after version `since`, or those made by this request, and every item that it names. */
  applyOperations(user: AuthenticatedUser, listId: string, body: ApplyOperationsDto): Promise<OperationsResultDto> {
    const { operations, invalidOperations } = validateOperations(body.operations);
    const itemIds = new Set(operations.map(operation => operation.itemId));
    const mergeKeys = [...new Set(operations.flatMap(getPossibleMergeKeys))];

    return this.dataSource.transaction(async manager => {
      const list = requireReadableList(user, await lockList(manager, listId));
      const previous = { list, items: await findRelatedItems(manager, listId, [...itemIds], mergeKeys) };
      const { edited, rejectedOperations } = await this.editItems(manager, user, previous, operations);
      const saved = await this.listWriter.saveEdit(manager, previous, edited);
      await rememberSelections(manager, list.householdId, previous.items, saved.items);

      const sinceVersion = Math.min(body.since ?? list.version, list.version);
      const missedItems = sinceVersion < list.version ? await findChangedItems(manager, listId, sinceVersion) : [];
      const savedItems = saved.items.filter(item => item.version > list.version || itemIds.has(item.id));
      const items = mergeItems(missedItems, savedItems);
      return {
        ...this.listPresenter.toDeltaDto(user, { list: saved.list, items }, sinceVersion),
        rejectedOperations: [...invalidOperations, ...rejectedOperations],
      };
    });
  }

  private async editItems(
    manager: EntityManager,
    user: AuthenticatedUser,
    { list, items }: ListState,
    operations: Operation[],
  ): Promise<{ edited: ListState; rejectedOperations: RejectedOperationDto[] }> {
    const statistics = operations.some(canAddItem) ? await getItemStatistics(manager, list.id) : null;
    const result = applyOperations(items, operations, {
      listId: list.id,
      userId: user.id,
      branchIds: list.branchIds,
      now: Date.now(),
      editDeadline: getEditDeadline(user, list),
      itemCount: statistics?.itemCount ?? 0,
      lastPosition: statistics?.lastPosition ?? 0,
    });
    const uneditedItems = new Set<ListItem>(items);
    if (result.items.every(item => uneditedItems.has(item))) return { ...result, edited: { list, items } };

    const people = operations.some(canChangeConflicts)
      ? await this.peopleService.getRestrictions(list.householdId, manager)
      : null;
    const checkedItems = result.items.map(item =>
      people && !uneditedItems.has(item) ? checkConflicts(item, people) : item,
    );
    return { ...result, edited: { list: { ...list, updatedAt: new Date() }, items: checkedItems } };
  }
}
