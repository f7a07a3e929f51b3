import { useCallback, useEffect, useState } from 'react';
import type { Job } from '../../../domain/documents';
import { buildJobPayload } from '../../../domain/jobDraft';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface JobTransitions {
  /**
   * True just after a transition, which puts another button under the finger and cannot be undone.
   * The screen ignores touches meanwhile, so that a double tap acts once.
   */
  isTouchLocked: boolean;
  /** Resolves to true once the transition is stored. */
  advanceJob: (job: Job, kind: 'acceptJob' | 'startJob') => Promise<boolean>;
}

export function useJobTransitions(): JobTransitions {
  const enqueueAction = useEnqueueAction();
  const { haptics } = useServices();
  const [isTouchLocked, setIsTouchLocked] = useState(false);

  useEffect(() => {
    if (isTouchLocked) {
      const timer = setTimeout(() => setIsTouchLocked(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isTouchLocked]);

  const advanceJob = useCallback<JobTransitions['advanceJob']>(
    async (job, kind) => {
      const isStored = await enqueueAction([{ kind, payload: buildJobPayload(job) }]);
      if (isStored) {
        setIsTouchLocked(true);
        haptics.playSuccess();
      }
      return isStored;
    },
    [enqueueAction, haptics],
  );

  return { isTouchLocked, advanceJob };
}
