import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { configureApiClient } from '../services/apiClient';
import { createSessionStore, type Session, type SessionState } from '../services/sessionStore';
import { createRequiredContext } from './createRequiredContext';
import { useAppConfig, usePlatform } from './PlatformContext';

const [SessionStateContext, useSessionState] = createRequiredContext<SessionState>('SessionStateContext');
const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** `useSessionState` works everywhere; `useSession` only in the signed-in tree. */
export { useSession, useSessionState };

export function SessionProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const { serverUrl } = useAppConfig();
  const [store] = useState(() => createSessionStore(platform));
  const state = useStore(store);

  useEffect(() => {
    configureApiClient({
      serverUrl,
      getToken: () => store.getState().session?.token,
      onUnauthorized: () => void store.getState().expireSession(),
    });
    void store.getState().restoreSession();
  }, [serverUrl, store]);

  if (!state.isRestored) return null;
  return (
    <SessionStateContext value={state}>
      <SessionContext value={state.session}>{children}</SessionContext>
    </SessionStateContext>
  );
}
