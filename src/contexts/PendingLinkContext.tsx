import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { parseAppLink, type AppLink } from '../navigation/appLinks';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const PENDING_URL_KEY = 'pendingUrl';

interface PendingLinkValue {
  pendingLink: AppLink | null;
  /** Opens `url` if it is one of the app's links. */
  openUrl: (url: string | null) => void;
  clearPendingLink: () => void;
}

const [PendingLinkContext, usePendingLink] = createRequiredContext<PendingLinkValue>('PendingLinkContext');
export { usePendingLink };

/** Holds an incoming link until the signed-in navigator opens it, also across a restart during sign-in. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { links, storage } = usePlatform();
  const [pendingLink, setPendingLink] = useState<AppLink | null>(null);

  const openUrl = useCallback(
    (url: string | null) => {
      const link = url ? parseAppLink(url) : null;
      if (!url || !link) return;
      void storage.setItem(PENDING_URL_KEY, url);
      setPendingLink(link);
    },
    [storage],
  );

  useEffect(() => {
    void Promise.all([links.getInitialUrl(), storage.getItem(PENDING_URL_KEY)]).then(([initialUrl, storedUrl]) =>
      openUrl(initialUrl ?? storedUrl),
    );
    return links.onUrl(openUrl);
  }, [links, openUrl, storage]);

  const clearPendingLink = useCallback(() => {
    setPendingLink(null);
    void storage.removeItem(PENDING_URL_KEY);
  }, [storage]);

  const value = useMemo(() => ({ pendingLink, openUrl, clearPendingLink }), [pendingLink, openUrl, clearPendingLink]);
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
