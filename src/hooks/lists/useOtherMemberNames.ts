import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../contexts/SessionContext';
import { useSyncState } from '../../contexts/SyncContext';

/** Returns display names by user id, for the members other than the signed-in one. */
export function useOtherMemberNames(): ReadonlyMap<string, string> {
  const userId = useSession().account.id;
  return useSyncState(
    useShallow(
      ({ members }) =>
        new Map(members.flatMap(({ id, displayName }) => (id !== userId && displayName ? [[id, displayName]] : []))),
    ),
  );
}
