import { useCallback, useState } from 'react';
import type { Job } from '../../../domain/documents';
import { buildJobPayload } from '../../../domain/jobDraft';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';

interface JobTransitions {
  /** For DoubleTapGuard: each transition puts another irreversible action under the finger. */
  guardRevision: number | null;
  /** Resolves to true once the transition is stored. */
  advanceJob: (job: Job, kind: 'acceptJob' | 'startJob') => Promise<boolean>;
}

export function useJobTransitions(): JobTransitions {
  const enqueueAction = useEnqueueAction();
  const { haptics } = useServices();
  const [guardRevision, setGuardRevision] = useState<number | null>(null);

  const advanceJob = useCallback<JobTransitions['advanceJob']>(
    async (job, kind) => {
      const isStored = await enqueueAction([{ kind, payload: buildJobPayload(job) }]);
      if (isStored) {
        setGuardRevision(revision => (revision ?? 0) + 1);
        haptics.playSuccess();
      }
      return isStored;
    },
    [enqueueAction, haptics],
  );

  return { guardRevision, advanceJob };
}
