import { useEffect } from 'react';
import type { DocumentQuery } from '../domain/queries';
import { useAccountState } from '../store/accountStore';
import { selectQueryStatus, type QueryStatus } from '../store/syncSelectors';
import { useSyncEngine } from './contexts';

/**
 * Subscribes to `queries` while the component is mounted, and returns their combined status. Their
 * documents arrive in `state.documents`. The caller memoises `queries`.
 */
export function useQueries(queries: DocumentQuery[]): QueryStatus {
  const engine = useSyncEngine();

  useEffect(() => {
    const subscriptions = queries.map(query => engine.subscribeToQuery(query));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [engine, queries]);

  const queryKeys = queries.map(query => query.key);
  return useAccountState(state => selectQueryStatus(state, queryKeys));
}
