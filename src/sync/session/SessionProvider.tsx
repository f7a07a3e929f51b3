import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { AccountStoreContext } from '../../store/accountStore';
import { SessionManagerContext, SyncEngineContext } from '../contexts';
import type { SessionManager } from './SessionManager';

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

export default function SessionProvider({
  sessionManager,
  children,
}: SessionProviderProps): ReactElement {
  const engine = useStore(sessionManager.store, ({ session }) =>
    session.status === 'signedIn' ? session.engine : null,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        engine?.handleForeground();
      } else if (appState === 'background') {
        engine?.handleBackground();
      }
    });
    return () => subscription.remove();
  }, [engine]);

  // The key remounts every screen and sheet when the account changes, so none outlives its store.
  return (
    <SessionManagerContext value={sessionManager}>
      <SyncEngineContext key={engine?.store.getState().profile.id} value={engine}>
        <AccountStoreContext value={engine?.store ?? null}>{children}</AccountStoreContext>
      </SyncEngineContext>
    </SessionManagerContext>
  );
}
