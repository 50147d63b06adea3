import type {
  Aisle,
  BranchMatchDto,
  ConflictDto,
  ItemFieldsDto,
  ListDeltaDto,
  ListItemDto,
  ListMemberDto,
  OperationDto,
  UpdateListDto,
} from '../services/generated';
import type { Amount } from '../utils/amounts';

export type ListFields = Omit<ListDeltaDto, 'items' | 'serverTime' | 'sinceVersion'>;

/** The last server state of a list. `items` includes removed ones, so that Undo can restore them offline. */
export interface StoredList extends ListFields {
  items: ListItemDto[];
}

/** Values shown for an item until the server derives its own. Without `conflicts`, the item is unverified. */
export type ItemEstimate = Partial<Pick<ListItemDto, 'aisle' | 'conflicts' | 'foodId' | 'illustration' | 'mergeKey'>>;

export interface NewItem extends ItemFieldsDto {
  text: string;
  /** Overrides what a lookup of `text` in the cached food index finds. */
  estimate?: ItemEstimate;
}

export type ListChanges = Pick<UpdateListDto, 'name' | 'isPrivate'>;

export interface ItemEntry extends OperationDto {
  type: 'editItem';
  listId: string;
  /** Set when `fields` has `text`. */
  estimate?: ItemEstimate;
}

export type ListEntry =
  | { type: 'createList'; id: string; listId: string; name: string; isPrivate: boolean; updatedAt: string }
  | { type: 'updateList'; id: string; listId: string; changes: ListChanges }
  | { type: 'deleteList'; id: string; listId: string };

export type AisleOrderEntry =
  | { type: 'saveAisleOrder' | 'learnAisleOrder'; id: string; branchId: string; aisles: Aisle[] }
  | { type: 'resetAisleOrder'; id: string; branchId: string };

export type OutboxEntry = ItemEntry | ListEntry | AisleOrderEntry;

/** Outbox entries that the server refused for one reason. */
export interface Rejection {
  id: string;
  listId: string;
  message: string;
  /** What the user typed in the refused entries. */
  texts: string[];
}

/** A visit to a branch, from opening Shop in store until it is finished. */
export interface ShoppingSession {
  branchId: string | null;
  /** Fixed at the start, so that an order learned elsewhere does not move the rows. */
  aisleOrder: Aisle[];
  /** In the order in which they were checked. */
  checkedRows: { rowId: string; aisle: Aisle }[];
  /** Checks that the server refused because the list became read-only. They apply on this device only. */
  localEntries: ItemEntry[];
  startedAtMs: number;
}

export interface ListPreferences {
  activeBranchId?: string;
  hidesCheckedRows?: boolean;
}

/** The stored state of an account, other than its lists. */
export interface AccountState {
  outbox: OutboxEntry[];
  rejections: Rejection[];
  shoppingSessions: Partial<Record<string, ShoppingSession>>;
  listPreferences: Partial<Record<string, ListPreferences>>;
  members: ListMemberDto[];
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Distinguishes an account without lists from one whose lists have not arrived yet. */
  hasFetchedLists: boolean;
}

/** The latest addition or removal made on this device, which the Undo bar can reverse. */
export interface UndoableChange {
  id: string;
  listId: string;
  addedItemIds: string[];
  removedItemIds: string[];
  message: string;
  createdAtMs: number;
}

export interface SyncState extends AccountState {
  lists: Record<string, StoredList>;
  undoableChange: UndoableChange | null;
  hasSendFailed: boolean;
  hasFetchFailed: boolean;
  hasStorageFailed: boolean;
}

export interface LocalItem extends ListItemDto {
  /** An unacknowledged operation invalidates the amount or price of the item's row. */
  isRowOutdated?: boolean;
  /** Neither the server nor the cached food index has checked the text and the note for conflicts. */
  isUnverified?: boolean;
}

/** A list with the outbox replayed over it. */
export interface LocalList extends ListFields {
  items: LocalItem[];
}

/** Items of one food that are shown, checked and priced together. */
export interface ListRow {
  /** The id of the first item. */
  id: string;
  itemIds: string[];
  name: string;
  /** Empty when no amount is stated. Holds one amount per unit until the server has converted and summed them. */
  amounts: Amount[];
  /** The row also has an item without an amount, so it buys at least an ordinary size. */
  includesDefaultAmount?: boolean;
  checked: boolean;
  /** Has an unaccepted conflict, so it is excluded from totals. */
  isPending: boolean;
  /** Accepted or not. */
  conflicts: ConflictDto[];
  pendingConflicts: ConflictDto[];
  note: string | null;
  dishNames: string[];
  /** User ids. */
  addedBy: string[];
  aisle: Aisle;
  illustration: string | null;
  foodId: string | null;
  mergeKey: string;
  isPlain: boolean;
  isUnverified: boolean;
  /** Empty until the server has seen the row. */
  matches: BranchMatchDto[];
  /** `matches` predates an unacknowledged operation. */
  isPriceOutdated: boolean;
}

export interface ListView extends ListFields {
  /** In the order of addition, without removed items. */
  rows: ListRow[];
}
