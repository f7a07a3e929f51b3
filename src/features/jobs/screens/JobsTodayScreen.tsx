import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { Job } from '../../../domain/documents';
import { buildWeekQuery, OPEN_JOBS_QUERY } from '../../../domain/queries';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import { useQueries } from '../../../sync/useQueries';
import { formatLongDate } from '../../../utils/dateText';
import { showToast } from '../../../utils/toast';
import DeclineSheet from '../components/DeclineSheet';
import { useJobTransitions } from '../hooks/useJobTransitions';
import { usePhotoPrefetch } from '../hooks/usePhotoPrefetch';
import { selectJobsToday } from '../selectors';
import JobsTodayView from './JobsTodayScreen.view';

export default function JobsTodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const engine = useSyncEngine();
  const jobsToday = useAccountState(selectJobsToday);
  const malformedDocumentCount = useAccountState(state => state.malformedDocumentCount);
  const { today } = jobsToday;
  const status = useQueries(
    useMemo(() => [OPEN_JOBS_QUERY, buildWeekQuery('dispatched', today)], [today]),
  );
  const { guardRevision, advanceJob } = useJobTransitions();
  const [decliningJob, setDecliningJob] = useState<Job | null>(null);
  usePhotoPrefetch();

  const handleOpenJob = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation],
  );

  const handleAccept = useCallback(
    async (job: Job) => {
      const isStored = await advanceJob(job, 'acceptJob');
      if (isStored && job.date > today) {
        showToast({
          variant: 'success',
          title: 'Job accepted',
          message: `It’s in Calendar on ${formatLongDate(job.date)}.`,
        });
      }
    },
    [advanceJob, today],
  );

  return (
    <>
      <JobsTodayView
        jobsToday={jobsToday}
        status={status}
        malformedDocumentCount={malformedDocumentCount}
        guardRevision={guardRevision}
        onOpenJob={handleOpenJob}
        onAccept={handleAccept}
        onDecline={setDecliningJob}
        onOpenDay={date => navigation.navigate('Calendar', { date })}
        onRetry={() => engine.retryNow()}
      />
      {decliningJob && <DeclineSheet job={decliningJob} onClose={() => setDecliningJob(null)} />}
    </>
  );
}
