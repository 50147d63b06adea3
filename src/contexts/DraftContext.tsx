import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

type DraftByListId = Partial<Record<string, string>>;

const [DraftContext, useDraftStore] = createRequiredContext<StoreApi<DraftByListId>>('DraftContext');

/** Keeps the text in each list's field until it is on the list, also through Parse review and a restart. */
export function DraftProvider({ children }: { children: ReactNode }) {
  const { storage } = useSession();
  const [isRestored, setIsRestored] = useState(false);
  const [store] = useState(() =>
    createStore<DraftByListId>()(
      persist(() => ({}), { name: 'drafts', storage: createJSONStorage(() => storage), skipHydration: true }),
    ),
  );

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsRestored(true));
  }, [store]);

  // A link can write to a draft at launch, and restoring afterwards would overwrite that text.
  return isRestored && <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraft(listId: string): string {
  return useStore(useDraftStore(), drafts => drafts[listId] ?? '');
}

export function useAppendToDraft(): (listId: string, text: string) => void {
  const store = useDraftStore();
  return (listId, text) =>
    store.setState(drafts => ({ [listId]: [drafts[listId]?.trim(), text].filter(Boolean).join(', ') || undefined }));
}

export function useDraftActions(listId: string) {
  const store = useDraftStore();
  const appendToDraft = useAppendToDraft();
  const getDraft = () => store.getState()[listId] ?? '';
  const setDraft = (text: string) => store.setState({ [listId]: text || undefined });
  return {
    getDraft,
    setDraft,
    appendToDraft: (text: string) => appendToDraft(listId, text),
    /** Removes `text` and keeps what was typed after it meanwhile. */
    removeFromDraft(text: string) {
      if (getDraft().startsWith(text))
        setDraft(
          getDraft()
            .slice(text.length)
            .replace(/^[\s,]+/, ''),
        );
    },
  };
}
