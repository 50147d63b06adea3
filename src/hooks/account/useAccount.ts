import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/SessionContext';
import { getAccount, type AccountDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

/** Returns the signed-in account, also offline. */
export function useAccount(): AccountDto {
  const session = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.account,
    queryFn: async () => (await getAccount()).data,
    initialData: session.account,
    initialDataUpdatedAt: 0,
  }).data;
}
