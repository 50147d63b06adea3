import pluralize from 'pluralize';
import { v4 as createUuid } from 'uuid';
import type { Aisle } from '../services/generated';
import type { ActionContext, ItemActions } from './itemActions';
import { omitKey } from './syncStore';
import type { ListRow, ShoppingSession } from './types';

/** A session that was never finished is treated as over after this long. */
const SESSION_TIMEOUT_MS = 6 * 60 * 60 * 1000;

export function createShoppingActions({ store, selectors, sender, clock }: ActionContext, itemActions: ItemActions) {
  const getSession = (listId: string) => store.getState().shoppingSessions[listId];

  function setSession(listId: string, session: ShoppingSession): void {
    store.setState(({ shoppingSessions }) => ({ shoppingSessions: { ...shoppingSessions, [listId]: session } }));
  }

  /** Reports the order of the session's checks, from which the server learns the branch's `aisleOrder`. */
  function endSession(listId: string): void {
    const { branchId, checkedRows = [] } = getSession(listId) ?? {};
    store.setState(({ shoppingSessions }) => ({ shoppingSessions: omitKey(shoppingSessions, listId) }));
    if (!branchId || checkedRows.length < 2) return;
    sender.enqueue([
      { type: 'learnAisleOrder', id: createUuid(), branchId, aisles: checkedRows.map(row => row.aisle) },
    ]);
  }

  /** Resumes a session in progress at `branchId`, else starts one. A read-only list gets no new session. */
  function startShopping(listId: string, branchId: string | null, aisleOrder: Aisle[]): void {
    const session = getSession(listId);
    const startedAtMs = clock.getDeviceTimeMs();
    const isInProgress = session?.branchId === branchId && startedAtMs - session.startedAtMs < SESSION_TIMEOUT_MS;
    if (isInProgress && session.checkedRows.length > 0) return;
    if (selectors.selectList(store.getState(), listId)?.isReadOnly) {
      if (!isInProgress) endSession(listId);
      return;
    }
    endSession(listId);
    setSession(listId, { branchId, aisleOrder, checkedRows: [], localEntries: [], startedAtMs });
  }

  function checkRowInStore(listId: string, row: ListRow, checked: boolean): void {
    itemActions.updateRow(listId, row, { checked });
    const session = getSession(listId);
    if (!session) return;
    const otherRows = session.checkedRows.filter(({ rowId }) => rowId !== row.id);
    const checkedRows = checked ? [...otherRows, { rowId: row.id, aisle: row.aisle }] : otherRows;
    const localEntries = session.localEntries.filter(entry => !row.itemIds.includes(entry.itemId));
    setSession(listId, { ...session, checkedRows, localEntries });
  }

  /** Removes `checkedRows`, the rows that the shopper saw checked, with Undo. */
  function finishShopping(listId: string, checkedRows: ListRow[]): void {
    const isReadOnly = selectors.selectList(store.getState(), listId)?.isReadOnly;
    if (checkedRows.length > 0 && !isReadOnly) {
      itemActions.removeRows(listId, checkedRows, `${pluralize('ticked item', checkedRows.length, true)} cleared`);
    }
    endSession(listId);
  }

  function setSessionAisleOrder(listId: string, aisleOrder: Aisle[]): void {
    const session = getSession(listId);
    if (session) setSession(listId, { ...session, aisleOrder });
  }

  function saveAisleOrder(branchId: string, aisles: Aisle[]): void {
    sender.enqueue([{ type: 'saveAisleOrder', id: createUuid(), branchId, aisles }]);
  }

  function resetAisleOrder(branchId: string): void {
    sender.enqueue([{ type: 'resetAisleOrder', id: createUuid(), branchId }]);
  }

  return { checkRowInStore, finishShopping, resetAisleOrder, saveAisleOrder, setSessionAisleOrder, startShopping };
}
