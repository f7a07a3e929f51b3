import { useCallback } from 'react';
import { useSyncEngine } from '../../../sync/contexts';

/** The returned function makes a scheduled visit the one that its day resumes at. */
export function useSaveRunPosition(): (visitId: string) => void {
  const { store, records } = useSyncEngine();
  return useCallback(
    visitId => {
      const visit = store.getState().documents.visits.get(visitId);
      if (visit?.status === 'scheduled') {
        // A failed write loses no work: the day then resumes from the previous position.
        records
          .updateRecord('runPositions', visit.date, () => ({ visit_id: visitId }))
          .catch(() => {});
      }
    },
    [store, records],
  );
}
