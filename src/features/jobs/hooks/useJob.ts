import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Customer, Job } from '../../../domain/documents';
import {
  buildCustomerQuery,
  buildJobPhotosQuery,
  buildWeekQuery,
  OPEN_JOBS_QUERY,
} from '../../../domain/queries';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline, type QueryStatus } from '../../../store/syncSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { useQueries } from '../../../sync/useQueries';
import { selectJobCustomerId } from '../jobWorkSelectors';

/** Why a job is not in the store. */
export type JobAbsence = 'withdrawn' | Exclude<QueryStatus, 'loaded'>;

interface JobLookup {
  absence: JobAbsence;
  retryNow: () => Promise<void>;
}

export interface JobState extends JobLookup {
  job: Job | undefined;
  customer: Customer | undefined;
}

/** Reads an uncached job from the server, as when a push message arrives before the snapshot. */
function useServerLookup(jobId: string, isEnabled: boolean): JobLookup {
  const engine = useSyncEngine();
  const isOnline = useAccountState(selectIsOnline);
  const [absence, setAbsence] = useState<JobAbsence>('loading');

  const lookUpJob = useCallback(async () => {
    setAbsence('loading');
    try {
      await engine.refreshDocuments([{ collection: 'jobs', id: jobId }]);
      // A malformed job is left out of the store too, and is not withdrawn.
      setAbsence(engine.store.getState().malformedDocumentCount > 0 ? 'failed' : 'withdrawn');
    } catch {
      setAbsence('unavailable');
    }
  }, [engine, jobId]);

  useEffect(() => {
    if (isEnabled && isOnline) {
      lookUpJob();
    }
  }, [isEnabled, isOnline, lookUpJob]);

  return {
    absence: absence === 'loading' && !isOnline ? 'unavailable' : absence,
    retryNow: () => engine.retryNow().then(lookUpJob),
  };
}

/** Keeps a job, its customer and its photos live while the screen is open. `jobId` is constant. */
export function useJob(jobId: string): JobState {
  const job = useAccountState(state => state.documents.jobs.get(jobId));
  const storedCustomerId = useAccountState(state => selectJobCustomerId(state, jobId));
  const areJobsLoaded = useAccountState(state => state.loadedQueryKeys.has(OPEN_JOBS_QUERY.key));

  // Outlives the job, so that the screen can still say whose job was withdrawn.
  const [customerId, setCustomerId] = useState(storedCustomerId);
  if (storedCustomerId && storedCustomerId !== customerId) {
    setCustomerId(storedCustomerId);
  }
  const customer = useAccountState(({ documents }) =>
    customerId ? documents.customers.get(customerId) : undefined,
  );

  const date = job?.date;
  const queries = useMemo(
    () =>
      date && customerId
        ? [
            buildWeekQuery('dispatched', date),
            buildCustomerQuery(customerId),
            buildJobPhotosQuery(jobId),
          ]
        : [],
    [date, customerId, jobId],
  );
  useQueries(queries);

  // A job that a screen, a draft or an outbox item uses leaves the cache only on a server read.
  const isWithdrawn = !job && customerId !== undefined && areJobsLoaded;
  const { absence, retryNow } = useServerLookup(jobId, !job && !isWithdrawn);

  return { job, customer, absence: isWithdrawn ? 'withdrawn' : absence, retryNow };
}
