import { isDeepStrictEqual } from 'node:util';
import type { Conflict, PersonRestrictions } from '../avoidance/avoidance.types';
import { findProductConflicts } from '../avoidance/conflicts';
import type { ListItem } from '../lists/entities/list-item.entity';
import type { List, ListBranch } from '../lists/entities/list.entity';
import type { ListState } from '../lists/list-queries';
import { deriveItems } from '../lists/list-writer';
import { isFirstItem, type FirstItem } from '../lists/rows/group-rows';
import type { RowRequest, StoredMatch } from '../lists/rows/row.types';
import type { ProductMatchDto } from '../matching/dto/product-match.dto';
import { compareBranches } from './compare-branches';

export interface MatchResult {
  rowId: string;
  /** What `match` was computed from. */
  request: RowRequest;
  match: StoredMatch;
}

/** Returns the rows that lack a result from the current catalogue of `branch`. */
export function findOutdatedRows(items: ListItem[], branch: ListBranch): FirstItem[] {
  return items.filter(isFirstItem).filter(({ rowState: { request, matches } }) => {
    const match = matches.find(({ branchId }) => branchId === branch.id);
    return request.isMatchable && (match?.catalogVersion ?? -1) < branch.catalogVersion;
  });
}

export function getConfirmedRows(items: ListItem[]): FirstItem[] {
  return items.filter(isFirstItem).filter(item => item.status === 'confirmed');
}

/** Discards each result for a row that has changed since it was computed. */
function storeResults(items: ListItem[], results: MatchResult[]): ListItem[] {
  const resultsByKey = new Map(results.map(result => [`${result.rowId} ${result.match.branchId}`, result]));
  return items.map(item => {
    if (!isFirstItem(item)) return item;
    const { request } = item.rowState;
    const matches = item.rowState.matches.map(match => {
      const result = resultsByKey.get(`${item.id} ${match.branchId}`);
      return result && isDeepStrictEqual(result.request, request) ? result.match : match;
    });
    return { ...item, rowState: { request, matches } };
  });
}

/** `product.conflicts` omits the conflicts that `item` has accepted, which the row still shows as marks. */
function getSelectedProductConflicts(
  item: ListItem,
  product: ProductMatchDto,
  people: PersonRestrictions[],
): Conflict[] {
  const conflicts = findProductConflicts({ ...product, foodId: null }, people);
  return [...product.conflicts, ...conflicts.filter(({ value }) => item.acceptedConflicts.includes(value))];
}

/** Gives each item the conflicts of the products that were selected on it, which make it pending until accepted. */
function storeProductConflicts(items: ListItem[], people: PersonRestrictions[]): ListItem[] {
  const matchesByRowId = new Map(items.filter(isFirstItem).map(item => [item.id, item.rowState.matches]));
  return items.map(item => {
    const matches = (matchesByRowId.get(item.rowId) ?? []).filter(({ branchId }) => item.selectedProductIds[branchId]);
    if (matches.some(match => match.catalogVersion === null)) return item;
    const productConflicts = matches.flatMap(({ branchId, product }) =>
      product && product.productId === item.selectedProductIds[branchId]
        ? getSelectedProductConflicts(item, product, people)
        : [],
    );
    return { ...item, productConflicts };
  });
}

function summarizePrices(list: List, items: ListItem[]): List {
  const rows = getConfirmedRows(items);
  const { cheapest } = compareBranches(
    rows.map(({ rowId, rowState }) => ({ rowId, matches: rowState.matches })),
    list.branchIds,
  );
  const currentBranches = list.branches.filter(branch => findOutdatedRows(items, branch).length === 0);
  const unpricedRowCount = rows.filter(row => !row.rowState.request.isMatchable).length;
  return {
    ...list,
    matchedCatalogVersions: Object.fromEntries(currentBranches.map(branch => [branch.id, branch.catalogVersion])),
    hasUnpricedRows: unpricedRowCount > 0,
    cheapestTotal: cheapest && {
      branchId: cheapest.branchId,
      totalCents: cheapest.totalCents,
      missingCount: cheapest.missingRowIds.length - unpricedRowCount,
    },
  };
}

export function applyMatches(
  { list, items }: ListState,
  results: MatchResult[],
  people: PersonRestrictions[],
): ListState {
  const matchedItems = deriveItems({ list, items: storeProductConflicts(storeResults(items, results), people) });
  return { list: summarizePrices(list, matchedItems), items: matchedItems };
}

export function isAwaitingMatches(items: ListItem[]): boolean {
  return items.some(item => item.rowState?.matches.some(match => match.status === 'matching'));
}
