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

function joinTexts(...texts: string[]): string {
  return texts.filter(Boolean).join(', ');
}

/** Reads and writes the draft of any list. */
export function useDrafts() {
  const store = useDraftStore();
  /** Resolves once the drafts are in storage: the persist middleware returns each write's promise. */
  const saveDrafts = (changes: DraftByListId = {}) => Promise.resolve(store.setState(changes));
  const getDraft = (listId: string) => store.getState()[listId] ?? '';

  function setDraft(listId: string, text: string): void {
    // After a failed write the text is still in the field, and the next write stores it.
    saveDrafts({ [listId]: text || undefined }).catch(() => undefined);
  }

  return {
    getDraft,
    setDraft,
    saveDrafts,
    appendToDraft: (listId: string, text: string) => setDraft(listId, joinTexts(getDraft(listId).trim(), text)),
    prependToDraft: (listId: string, text: string) => setDraft(listId, joinTexts(text, getDraft(listId).trim())),
    /** Removes `text` from the start of the draft and keeps what follows it. */
    removeFromDraft(listId: string, text: string) {
      const draft = getDraft(listId);
      if (draft.startsWith(text)) setDraft(listId, draft.slice(text.length).replace(/^[\s,]+/, ''));
    },
  };
}
