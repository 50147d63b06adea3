import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import { applyOperations } from './applyOperations';
import { groupRows } from './groupRows';
import type { ItemEntry, ListEntry, ListView, LocalList, SyncState } from './types';

interface CachedList {
  inputs: unknown[];
  localList: LocalList | undefined;
  view: ListView | undefined;
}

function getListEntries(state: SyncState, listId: string): (ItemEntry | ListEntry)[] {
  const outboxEntries = state.outbox.filter(entry => 'listId' in entry).filter(entry => entry.listId === listId);
  return [...(state.shoppingSessions[listId]?.localEntries ?? []), ...outboxEntries];
}

/** Reuses every object of `previousView` that is still equal, so that memoized rows skip rendering. */
function createView({ items, ...listFields }: LocalList, previousView: ListView | undefined): ListView {
  const previousRows = new Map(previousView?.rows.map(row => [row.id, row]));
  const rows = groupRows(items).map(row => replaceEqualDeep(previousRows.get(row.id), row));
  const view = {
    ...listFields,
    branches: replaceEqualDeep(previousView?.branches, listFields.branches),
    cheapestTotal: replaceEqualDeep(previousView?.cheapestTotal, listFields.cheapestTotal),
    rows: previousView && shallow(previousView.rows, rows) ? previousView.rows : rows,
  };
  return previousView && shallow(previousView, view) ? previousView : view;
}

/** Memoized views of the lists of the account `userId`. */
export class ListSelectors {
  private readonly cache = new Map<string, CachedList>();

  constructor(private readonly userId: string) {}

  selectLocalList(state: SyncState, listId: string): LocalList | undefined {
    return this.getCachedList(state, listId).localList;
  }

  selectList(state: SyncState, listId: string): ListView | undefined {
    return this.getCachedList(state, listId).view;
  }

  /** Returns the most recently edited list first. */
  selectLists(state: SyncState): ListView[] {
    const createdIds = state.outbox.filter(entry => entry.type === 'createList').map(entry => entry.listId);
    return [...new Set([...Object.keys(state.lists), ...createdIds])]
      .flatMap(listId => this.selectList(state, listId) ?? [])
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  }

  private getCachedList(state: SyncState, listId: string): CachedList {
    const storedList = state.lists[listId];
    const entries = getListEntries(state, listId);
    const inputs = [storedList, ...entries];
    const previous = this.cache.get(listId);
    if (previous && shallow(previous.inputs, inputs)) return previous;
    const localList = applyOperations(storedList, entries, this.userId);
    const current = { inputs, localList, view: localList && createView(localList, previous?.view) };
    this.cache.set(listId, current);
    return current;
  }
}
