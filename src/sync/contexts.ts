import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { SessionManager } from './session/SessionManager';
import type { SyncEngine } from './SyncEngine';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}
