import { useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

type DraftByListId = Partial<Record<string, string>>;

const [DraftContext, useDraftStore] = createRequiredContext<StoreApi<DraftByListId>>('DraftContext');

/** Keeps the text in each list's field until it is on the list, also through Parse review and a restart. */
export function DraftProvider({ children }: { children: ReactNode }) {
  const { storage } = useSession();
  const [store] = useState(() =>
    createStore<DraftByListId>()(persist(() => ({}), { name: 'drafts', storage: createJSONStorage(() => storage) })),
  );
  return <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraft(listId: string): string {
  return useStore(useDraftStore(), drafts => drafts[listId] ?? '');
}

export function useDraftActions(listId: string) {
  const store = useDraftStore();
  const getDraft = () => store.getState()[listId] ?? '';
  const setDraft = (text: string) => store.setState({ [listId]: text || undefined });
  return {
    getDraft,
    setDraft,
    appendToDraft: (text: string) => setDraft([getDraft().trim(), text].filter(Boolean).join(', ')),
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
