import { useQuery } from '@tanstack/react-query';
import { foodIndexQuery } from '../foods/useFoodIndex';
import { recipesQuery } from '../recipes/useRecipes';
import { aisleOrdersQuery } from '../stores/useAisleOrder';
import { storeConfigQuery } from '../stores/useStoreConfig';
import { pastItemsQuery } from './usePastItems';

/** Keeps these queries fetched, so that they are cached before the user first goes offline. */
export function useOfflineQueries(): void {
  useQuery({ ...aisleOrdersQuery, notifyOnChangeProps: [] });
  useQuery({ ...foodIndexQuery, notifyOnChangeProps: [] });
  useQuery({ ...pastItemsQuery, notifyOnChangeProps: [] });
  useQuery({ ...recipesQuery, notifyOnChangeProps: [] });
  useQuery({ ...storeConfigQuery, notifyOnChangeProps: [] });
}
