import type {
  BranchDto,
  BranchMatchDto,
  CreateListDto,
  ListDeltaDto,
  ListItemDto,
  OperationDto,
} from '../../src/services/generated';
import type { ListFields } from '../../src/sync/types';
import { Emitter } from '../fakes/Emitter';
import { RouteError } from './routeHandlers';

interface ListRecord extends ListFields {
  items: Map<string, ListItemDto>;
}

function createItem(id: string, text: string, addedBy: string, position: number): ListItemDto {
  return {
    id,
    text,
    name: text,
    mergeKey: text,
    rowId: id,
    row: null,
    addedBy,
    position,
    version: 0,
    quantity: null,
    unit: null,
    note: null,
    dishName: null,
    checked: false,
    isPlain: false,
    status: 'confirmed',
    avoidFlag: 'none',
    conflicts: [],
    acceptedConflicts: [],
    allergens: [],
    foodId: null,
    aisle: 'other',
    illustration: null,
    updatedAt: new Date(0).toISOString(),
  };
}

/** Lists on the operation protocol: versions, deltas, ignored replays and last-write-wins. Every item is its own row. */
export class ListRecords {
  readonly changes = new Emitter<{ event: string; data: unknown }>();
  /** The branches of every new list. */
  branches: BranchDto[] = [];
  matchItem: (item: ListItemDto, branchId: string) => BranchMatchDto = (_, branchId) => ({
    branchId,
    status: 'notFound',
    product: null,
  });

  private readonly lists = new Map<string, ListRecord>();
  private readonly appliedOperationIds = new Set<string>();
  private readonly timestampsByField = new Map<string, number>();

  getListIds(): string[] {
    return [...this.lists.keys()];
  }

  createList({ id, name, isPrivate = false }: CreateListDto, ownerId: string): ListDeltaDto {
    if (!this.lists.has(id)) {
      const fields = { id, name, ownerId, isPrivate, isReadOnly: false, hasOwnBranches: false, cheapestTotal: null };
      this.lists.set(id, { ...fields, branches: this.branches, version: 0, updatedAt: '', items: new Map() });
      this.publishChange(this.getList(id));
    }
    return this.getDelta(id);
  }

  updateList(listId: string, changes: Partial<ListFields>): ListDeltaDto {
    this.publishChange(Object.assign(this.getList(listId), changes));
    return this.getDelta(listId);
  }

  deleteList(listId: string): void {
    this.lists.delete(this.getList(listId).id);
    this.changes.emit({ event: 'listRemoved', data: { id: listId } });
  }

  /** Creates or changes an item directly, including the fields that the real server derives. */
  saveItem(listId: string, changes: Partial<ListItemDto> & { id: string }): void {
    const list = this.getList(listId);
    const item =
      list.items.get(changes.id) ?? createItem(changes.id, changes.text ?? '', list.ownerId, list.items.size);
    this.storeItem(list, { ...item, ...changes });
    this.publishChange(list);
  }

  applyOperations(listId: string, operations: OperationDto[], userId: string): void {
    const list = this.getList(listId);
    for (const { id, itemId, updatedAt, fields } of operations) {
      if (this.appliedOperationIds.has(id)) continue;
      this.appliedOperationIds.add(id);
      const item = list.items.get(itemId) ?? createItem(itemId, fields.text ?? '', userId, list.items.size);
      const timestampMs = Math.min(Date.parse(updatedAt), Date.now());
      const winningFields = Object.entries(fields).filter(([field]) =>
        this.claimField(`${itemId}/${field}`, timestampMs),
      );
      const latestTimestamp = new Date(Math.max(timestampMs, Date.parse(item.updatedAt))).toISOString();
      this.storeItem(list, { ...item, ...Object.fromEntries(winningFields), updatedAt: latestTimestamp });
    }
    this.publishChange(list);
  }

  getDelta(listId: string, since = 0): ListDeltaDto {
    const list = this.getList(listId);
    const sinceVersion = since > list.version ? 0 : since;
    const items = [...list.items.values()].filter(item =>
      sinceVersion ? item.version > sinceVersion : item.status !== 'removed',
    );
    return { ...list, sinceVersion, items, serverTime: new Date().toISOString() };
  }

  private getList(listId: string): ListRecord {
    const list = this.lists.get(listId);
    if (!list) throw new RouteError(404, 'List not found.');
    return list;
  }

  private claimField(key: string, timestampMs: number): boolean {
    const isLatest = timestampMs >= (this.timestampsByField.get(key) ?? 0);
    if (isLatest) this.timestampsByField.set(key, timestampMs);
    return isLatest;
  }

  private storeItem(list: ListRecord, item: ListItemDto): void {
    const matches = list.branches.map(branch => this.matchItem(item, branch.id));
    const row = { name: item.text, quantity: item.quantity, unit: item.unit, matches };
    const status = item.status === 'pending' && item.acceptedConflicts.length > 0 ? 'confirmed' : item.status;
    list.items.set(item.id, { ...item, name: item.text, row, status, version: list.version + 1 });
  }

  private publishChange(list: ListRecord): void {
    list.version += 1;
    list.updatedAt = new Date().toISOString();
    this.changes.emit({ event: 'listChanged', data: this.getDelta(list.id, list.version - 1) });
  }
}
