import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { mapWithoutBlocking } from '../concurrency/map-without-blocking';
import { PeopleService } from '../households/people.service';
import type { ListItem } from '../lists/entities/list-item.entity';
import type { List } from '../lists/entities/list.entity';
import { checkConflicts } from '../lists/item-conflicts';
import { requireReadableList } from '../lists/list-access';
import { findList, findRelatedItems } from '../lists/list-queries';
import { deriveItems } from '../lists/list-writer';
import { createBlankItem } from '../lists/operations/apply-operations';
import { writeFields } from '../lists/operations/write-fields';
import { canJoinRow, isFirstItem, type FirstItem } from '../lists/rows/group-rows';
import { BranchMatcher } from './branch-matcher';
import type { ExistingRowDto, PreviewDto, PreviewItemsDto, ProposedItemDto } from './dto/preview.dto';

/** Returns the row that `fields` would make on an empty list. */
function createProposedRow(list: List, fields: ProposedItemDto, people: PersonRestrictions[]): FirstItem[] {
  const item = writeFields(createBlankItem(list.id, randomUUID(), null, 0), fields, 0, list.branchIds);
  return deriveItems({ list, items: [checkConflicts(item, people)] }).filter(isFirstItem);
}

function findExistingRow(items: ListItem[], proposedItem: ListItem): ExistingRowDto | null {
  const sameFoodItems = items.filter(item => item.mergeKey === proposedItem.mergeKey);
  // An item with a conflict is added only once that is accepted.
  const row = sameFoodItems
    .filter(isFirstItem)
    .find(item => canJoinRow(item, { ...proposedItem, status: 'confirmed' }));
  if (!row) return null;
  const { name, quantity, unit } = row.rowState.request;
  return { rowId: row.id, name, quantity, unit };
}

@Injectable()
export class PreviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
    private readonly branchMatcher: BranchMatcher,
  ) {}

  async previewItems(user: AuthenticatedUser, listId: string, body: PreviewItemsDto): Promise<PreviewDto> {
    const { manager } = this.dataSource;
    const list = requireReadableList(user, await findList(manager, listId));
    const people = await this.peopleService.getRestrictions(list.householdId);
    const rows = (await mapWithoutBlocking(body.items, fields => createProposedRow(list, fields, people))).flat();
    const mergeKeys = rows.map(row => row.mergeKey);
    const items = await findRelatedItems(manager, listId, [], mergeKeys);
    const branchId = list.branchIds.find(id => id === body.branchId) ?? list.branchIds[0];
    const matches = branchId ? await this.branchMatcher.matchRows(list.householdId, branchId, rows, people) : [];
    return {
      items: rows.map((row, index) => ({ match: matches[index] ?? null, existingRow: findExistingRow(items, row) })),
    };
  }
}
