import { useCallback } from 'react';
import { useSyncEngine } from '../../../sync/contexts';

/** The returned function makes a scheduled visit of today the one that the day resumes at. */
export function useSaveRunPosition(): (visitId: string) => void {
  const { store, records } = useSyncEngine();
  return useCallback(
    visitId => {
      const { documents, today } = store.getState();
      const visit = documents.visits.get(visitId);
      if (visit?.status === 'scheduled' && visit.date === today) {
        // A failed write loses no work: the day then resumes from the previous position.
        records.updateRecord('runPositions', today, () => ({ visit_id: visitId })).catch(() => {});
      }
    },
    [store, records],
  );
}
