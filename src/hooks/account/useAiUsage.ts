import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getAiUsage } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

/** Refetches whenever the screen regains focus, because using AI sends no live event. */
export function useAiUsage() {
  return useQuery({
    queryKey: queryKeys.aiUsage,
    queryFn: async () => (await getAiUsage()).data,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
