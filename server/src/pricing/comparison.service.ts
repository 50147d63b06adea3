import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, Not, type EntityManager } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { ApiException } from '../errors/api.exception';
import { AISLES } from '../foods/food.types';
import { ListItem } from '../lists/entities/list-item.entity';
import { getItemAisle, getItemFood } from '../lists/item-food';
import { canReadList, createListNotFoundException, requireReadableList } from '../lists/list-access';
import { ListPresenter, toRowDto } from '../lists/list-presenter';
import { findRelatedItems, lockList, type ListState } from '../lists/list-queries';
import { ListWriter } from '../lists/list-writer';
import { isFirstItem, type FirstItem } from '../lists/rows/group-rows';
import { getConfirmedRows, isAwaitingMatches } from './apply-matches';
import { compareBranches, findCheapestBranchIds } from './compare-branches';
import type { ComparisonDto, ComparisonRowDto } from './dto/comparison.dto';
import { ListMatchingService } from './list-matching.service';

/** A pass discards the result for a row that someone edits while it runs. */
const MAX_PASS_COUNT = 5;

async function findUnpricedMergeKeys(manager: EntityManager, listId: string): Promise<string[]> {
  const where = { listId, isPlain: true, isPriceRequested: false, status: Not('removed' as const) };
  return (await manager.find(ListItem, { select: { mergeKey: true }, where })).map(item => item.mergeKey);
}

function toComparisonRowDto(item: FirstItem): ComparisonRowDto {
  const row = { ...toRowDto(item.rowState), rowId: item.rowId };
  return {
    ...row,
    checked: item.checked,
    aisle: getItemAisle(item),
    illustration: getItemFood(item)?.illustration ?? null,
    cheapestBranchIds: findCheapestBranchIds(row),
  };
}

@Injectable()
export class ComparisonService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly listWriter: ListWriter,
    private readonly listPresenter: ListPresenter,
    private readonly listMatchingService: ListMatchingService,
  ) {}

  /** Matches every row, plain ones included, at the current prices, and compares the list's branches. */
  async priceList(user: AuthenticatedUser, listId: string): Promise<ComparisonDto> {
    await this.requestPrices(user, listId);
    for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
      const state = await this.listMatchingService.matchOutdatedRows(listId);
      if (!state || !canReadList(user, state.list)) throw createListNotFoundException();
      if (!isAwaitingMatches(state.items)) return this.toComparisonDto(state);
    }
    throw new ApiException(HttpStatus.CONFLICT, 'listChanging', 'This list is being edited. Try again in a moment.');
  }

  private requestPrices(user: AuthenticatedUser, listId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const list = requireReadableList(user, await lockList(manager, listId));
      const mergeKeys = await findUnpricedMergeKeys(manager, listId);
      if (mergeKeys.length === 0) return;
      const items = await findRelatedItems(manager, listId, [], mergeKeys);
      const requestedItems = items.map(item => (item.isPlain ? { ...item, isPriceRequested: true } : item));
      await this.listWriter.saveEdit(manager, { list, items }, { list, items: requestedItems });
    });
  }

  private toComparisonDto({ list, items }: ListState): ComparisonDto {
    const rows = getConfirmedRows(items)
      .map(toComparisonRowDto)
      .sort((first, second) => AISLES.indexOf(first.aisle) - AISLES.indexOf(second.aisle));
    const branches = list.branches.map(branch => this.listPresenter.toBranchDto(branch));
    const { totals, cheapest, commonRowCount } = compareBranches(rows, list.branchIds);
    return {
      listId: list.id,
      listName: list.name,
      version: list.version,
      totals: totals.flatMap(({ branchId, ...total }) =>
        branches.filter(branch => branch.id === branchId).map(branch => ({ branch, ...total })),
      ),
      cheapestBranchId: cheapest?.branchId ?? null,
      commonRowCount,
      rows,
      pendingCount: items.filter(isFirstItem).length - rows.length,
      pricesUpdatedAt: branches.map(branch => branch.pricesUpdatedAt).sort()[0] ?? null,
    };
  }
}
