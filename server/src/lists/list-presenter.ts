import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { BranchesService } from '../stores/branches.service';
import type { BranchDto } from '../stores/dto/branch.dto';
import type { ListDeltaDto, ListDto } from './dto/list-delta.dto';
import type { ListItemDto, RowDto } from './dto/list-item.dto';
import type { List, ListBranch } from './entities/list.entity';
import { getAvoidFlag, getItemConflicts } from './item-conflicts';
import { getItemAisle, getItemFood } from './item-food';
import { isListReadOnly } from './list-access';
import type { ListState, PublicItem } from './list-queries';
import type { RowState } from './rows/row.types';

export function hasOutdatedMatches(list: List): boolean {
  return list.branches.some(branch => list.matchedCatalogVersions[branch.id] !== branch.catalogVersion);
}

export function toRowDto({ request, matches }: RowState): RowDto {
  return {
    name: request.name,
    quantity: request.quantity,
    unit: request.unit,
    includesDefaultAmount: request.includesDefaultAmount,
    matches: matches.map(({ branchId, status, product }) => ({ branchId, status, product })),
  };
}

function toListItemDto(item: PublicItem): ListItemDto {
  return {
    id: item.id,
    text: item.text,
    name: item.name,
    quantity: item.quantity,
    unit: item.unit,
    note: item.note,
    dishName: item.dishName,
    checked: item.checked,
    status: item.status,
    avoidFlag: getAvoidFlag(item),
    conflicts: getItemConflicts(item),
    acceptedConflicts: item.acceptedConflicts,
    allergens: [...new Set(item.rowState?.matches.flatMap(({ product }) => product?.allergens ?? []))],
    isPlain: item.isPlain,
    foodId: item.foodId,
    mergeKey: item.mergeKey,
    aisle: getItemAisle(item),
    illustration: getItemFood(item)?.illustration ?? null,
    rowId: item.rowId,
    row: item.rowState && toRowDto(item.rowState),
    addedBy: item.addedBy,
    position: item.position,
    version: item.version,
    updatedAt: item.updatedAt.toISOString(),
  };
}

@Injectable()
export class ListPresenter {
  constructor(private readonly branchesService: BranchesService) {}

  toBranchDto(branch: ListBranch): BranchDto {
    return this.branchesService.toBranchDto({ ...branch, pricesUpdatedAt: new Date(branch.pricesUpdatedAt) });
  }

  toListDto(user: AuthenticatedUser, list: List): ListDto {
    const branches = list.branches.map(branch => this.toBranchDto(branch));
    const cheapestBranch = branches.find(branch => branch.id === list.cheapestTotal?.branchId);
    return {
      id: list.id,
      name: list.name,
      ownerId: list.ownerId,
      isPrivate: list.isPrivate,
      isReadOnly: isListReadOnly(user, list),
      branches,
      hasOwnBranches: list.hasOwnBranches,
      cheapestTotal:
        list.cheapestTotal && cheapestBranch
          ? {
              branch: cheapestBranch,
              totalCents: list.cheapestTotal.totalCents,
              missingCount: list.cheapestTotal.missingCount,
              isOutdated: list.hasUnpricedRows || hasOutdatedMatches(list),
            }
          : null,
      version: list.version,
      updatedAt: list.updatedAt.toISOString(),
    };
  }

  toDeltaDto(user: AuthenticatedUser, { list, items }: ListState<PublicItem>, sinceVersion: number): ListDeltaDto {
    return {
      ...this.toListDto(user, list),
      sinceVersion,
      items: items.map(toListItemDto),
      serverTime: new Date().toISOString(),
    };
  }
}
