import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSyncState } from '../../contexts/SyncContext';
import type { UndoableChange } from '../../sync/types';

/** Covers the way from another screen that announced a change to the list's own screen. */
const MAX_CHANGE_AGE_MS = 15_000;

/** Returns the change that the list's screen offers to undo, while that screen is in front. */
export function useUndoableChange(listId: string): UndoableChange | null {
  const change = useSyncState(state => (state.undoableChange?.listId === listId ? state.undoableChange : null));
  const isFocused = useIsFocused();
  return useMemo(
    () => (isFocused && change && Date.now() - change.createdAtMs < MAX_CHANGE_AGE_MS ? change : null),
    [change, isFocused],
  );
}
