import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import type { EntityManager } from 'typeorm';
import type { ListItem } from './entities/list-item.entity';
import type { List } from './entities/list.entity';
import { ITEM_CLASSIFIER_VERSION } from './item-classifier-version';
import { deriveStatus } from './item-conflicts';
import { writeList, type ListState } from './list-queries';
import { groupRows } from './rows/group-rows';

/** Carries a list that has rows to match. */
export const MATCHES_OUTDATED_EVENT = 'matchesOutdated';

/** Derives the status and the row of each item. */
export function deriveItems({ list, items }: ListState): ListItem[] {
  return groupRows(items.map(deriveStatus), list.branchIds);
}

function getPricedState(item: ListItem | undefined): unknown {
  return item?.rowState ? { status: item.status, rowState: item.rowState } : null;
}

/** Whether a total of `next` can differ from that of `previous`. Checking an item alone does not change one. */
function affectsTotals(previous: ListState, next: ListState): boolean {
  const previousItems = new Map(previous.items.map(item => [item.id, item]));
  return (
    !isDeepStrictEqual(previous.list.branchIds, next.list.branchIds) ||
    next.items.some(item => !isDeepStrictEqual(getPricedState(previousItems.get(item.id)), getPricedState(item)))
  );
}

/**
 * Versions and publishes changes to a list. The caller holds the list's lock, and passes every unremoved item of each
 * food that it passes an item of.
 */
@Injectable()
export class ListWriter {
  constructor(private readonly emitter: EventEmitter2) {}

  /** Derives statuses and rows, saves the difference, and has the rows matched if their prices can have changed. */
  saveEdit(manager: EntityManager, previous: ListState, edited: ListState): Promise<ListState> {
    const { list } = edited;
    const items = deriveItems(edited);
    if (!affectsTotals(previous, { list, items })) return this.saveState(manager, previous, { list, items });

    if (list.branchIds.length > 0) this.emitter.emit(MATCHES_OUTDATED_EVENT, list);
    return this.saveState(manager, previous, { list: { ...list, matchedCatalogVersions: {} }, items });
  }

  /** Saves what differs from `previous`, if anything does. */
  async saveState(manager: EntityManager, previous: ListState, next: ListState): Promise<ListState> {
    const version = previous.list.version + 1;
    const previousItems = new Map(previous.items.map(item => [item.id, item]));
    const items = next.items.map(item =>
      isDeepStrictEqual(item, previousItems.get(item.id)) ? item : { ...item, version },
    );
    const changedItems = items.filter(item => item.version === version);
    if (changedItems.length === 0 && isDeepStrictEqual(previous.list, next.list)) return next;
    return { list: await this.saveNextVersion(manager, next.list, changedItems), items };
  }

  /** Saves the list under its next version, which `changedItems` already carry, and notifies every server process. */
  async saveNextVersion(manager: EntityManager, editedList: List, changedItems: ListItem[] = []): Promise<List> {
    const { id: listId, householdId, version: sinceVersion } = editedList;
    // While two releases run side by side, this process can write to a list that the other one classified.
    const classifierVersion = editedList.classifierVersion === ITEM_CLASSIFIER_VERSION ? ITEM_CLASSIFIER_VERSION : '';
    const list = { ...editedList, classifierVersion, version: sinceVersion + 1 };
    await writeList(manager, { list, items: changedItems }, { type: 'listChanged', listId, householdId, sinceVersion });
    return list;
  }
}
