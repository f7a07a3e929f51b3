import { useEffect, useLayoutEffect, useReducer, type Dispatch } from 'react';
import { useSyncEngine } from '../../../sync/contexts';
import { createRunState, reduceRunState, type RunEvent, type RunState } from '../runState';
import { useSaveRunPosition } from './useSaveRunPosition';

/** Run mode's state. It follows the store, so an action and the next card render together. */
export function useRunState(requestedVisitId?: string): [RunState, Dispatch<RunEvent>] {
  const { store } = useSyncEngine();
  const saveRunPosition = useSaveRunPosition();
  const [run, dispatch] = useReducer(reduceRunState, requestedVisitId, visitId =>
    createRunState(store.getState(), visitId),
  );

  // A passive effect could subscribe late and miss a change.
  useLayoutEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.documents.visits !== previousState.documents.visits) {
          dispatch({ type: 'updateVisits', previousState, state });
        }
      }),
    [store],
  );

  useEffect(() => {
    if (run.visitId) {
      saveRunPosition(run.visitId);
    }
  }, [run.visitId, saveRunPosition]);

  return [run, dispatch];
}
