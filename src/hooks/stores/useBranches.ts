import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchBranches } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

/** An empty `query` returns branches by region. */
export function useBranches(query = '') {
  return useQuery({
    queryKey: queryKeys.branches(query),
    queryFn: async () => (await searchBranches({ query: { query } })).data,
    placeholderData: keepPreviousData,
  });
}
