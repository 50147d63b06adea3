import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import type { SharedContent } from '../platform/recipeSources';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const PENDING_SHARES_KEY = 'pendingShares';

interface PendingShareValue {
  pendingShare: SharedContent | undefined;
  clearPendingShare: () => void;
}

const [PendingShareContext, usePendingShare] = createRequiredContext<PendingShareValue>('PendingShareContext');
export { usePendingShare };

/** Queues what other apps share until the signed-in navigator opens it, also across a restart during sign-in. */
export function PendingShareProvider({ children }: { children: ReactNode }) {
  const { shareInbox, storage } = usePlatform();
  const [shares, setShares] = useState<SharedContent[]>([]);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void storage.getItem(PENDING_SHARES_KEY).then(json => {
      if (json) setShares(newerShares => [...(JSON.parse(json) as SharedContent[]), ...newerShares]);
      setIsRestored(true);
    });
    return shareInbox.onShare(share => setShares(olderShares => [...olderShares, share]));
  }, [shareInbox, storage]);

  useEffect(() => {
    if (!isRestored) return;
    void (shares.length > 0
      ? storage.setItem(PENDING_SHARES_KEY, JSON.stringify(shares))
      : storage.removeItem(PENDING_SHARES_KEY));
  }, [isRestored, shares, storage]);

  const clearPendingShare = useCallback(() => setShares(queuedShares => queuedShares.slice(1)), []);
  const pendingShare = isRestored ? shares[0] : undefined;
  const value = useMemo(() => ({ pendingShare, clearPendingShare }), [pendingShare, clearPendingShare]);
  return <PendingShareContext value={value}>{children}</PendingShareContext>;
}
