import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { matchProducts, searchProducts, type MatchProductsDto } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';
import type { ListRow } from '../../sync/types';
import { MAX_NOTE_LENGTH } from '../../utils/limits';

function toMatchRequest(row: ListRow, branchId: string): MatchProductsDto {
  const acceptedConflicts = row.conflicts
    .map(conflict => conflict.value)
    .filter(value => !row.pendingConflicts.some(conflict => conflict.value === value));
  // A row joins the notes of its items, so together they can exceed the limit for one.
  const note = row.note?.slice(0, MAX_NOTE_LENGTH);
  const { name: text, includesDefaultAmount } = row;
  return { branchId, text, ...row.amounts.at(0), note, includesDefaultAmount, acceptedConflicts };
}

/** Returns the branch's products that are the row's food, best first. */
export function useCandidates(row: ListRow, branchId: string) {
  const body = toMatchRequest(row, branchId);
  return useQuery({
    queryKey: queryKeys.candidates(body),
    queryFn: async ({ signal }) => (await matchProducts({ body, signal })).data.candidates,
  });
}

/** Searches all of the branch's products. Each result's quantity covers the row's amount. */
export function useProductSearch(row: ListRow, branchId: string, query: string) {
  const body = { ...toMatchRequest(row, branchId), query };
  return useQuery({
    queryKey: queryKeys.productSearch(body),
    queryFn: async ({ signal }) => (await searchProducts({ body, signal })).data.candidates,
    placeholderData: keepPreviousData,
  });
}
