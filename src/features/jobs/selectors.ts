import { createSelector } from 'reselect';
import { getDayStart, type CalendarDate } from '../../domain/dates';
import type { Job } from '../../domain/documents';
import { countAssignedJobs, isJobOpen, sortJobs } from '../../domain/schedule';
import type { AccountState } from '../../store/accountStore';
import { selectDayJobs, selectJobsByDate } from '../../store/scheduleSelectors';

/** Notes and photos on the phone whose job is withdrawn, or was closed without them. */
export interface OrphanedWork {
  jobId: string;
  customerId: string;
}

interface NextWorkDay {
  date: CalendarDate;
  jobCount: number;
}

export interface JobsToday {
  today: CalendarDate;
  /** Of every date. */
  offers: Job[];
  /** Today's jobs, without the offers. */
  dayJobs: Job[];
  /** Accepted or in progress, and dated before today. */
  overdueJobs: Job[];
  /** Completed today, and dated before today. */
  completedOverdueJobs: Job[];
  orphanedWork: OrphanedWork[];
  nextWorkDay: NextWorkDay | null;
}

const selectOpenJobs = createSelector([(state: AccountState) => state.documents.jobs], jobs =>
  sortJobs(Array.from(jobs.values()).filter(isJobOpen)),
);

const selectCompletedOverdueJobs = createSelector(
  [(state: AccountState) => state.documents.jobs, (state: AccountState) => state.today],
  (jobs, today) => {
    const dayStartMs = getDayStart(today).getTime();
    return sortJobs(
      Array.from(jobs.values()).filter(
        job =>
          job.status === 'completed' && job.date < today && (job.completed_at ?? 0) >= dayStartMs,
      ),
    );
  },
);

const selectNextWorkDay = createSelector(
  [selectJobsByDate, (state: AccountState) => state.today],
  (jobsByDate, today): NextWorkDay | null =>
    [...jobsByDate.keys()]
      .filter(date => date > today)
      .sort()
      .map(date => ({ date, jobCount: countAssignedJobs(jobsByDate.get(date) ?? []) }))
      .find(day => day.jobCount > 0) ?? null,
);

const selectOrphanedWork = createSelector(
  [
    (state: AccountState) => state.documents.jobs,
    (state: AccountState) => state.records.jobDrafts,
    (state: AccountState) => state.outbox,
    (state: AccountState) => state.today,
  ],
  (jobs, drafts, outbox, today): OrphanedWork[] => {
    const customerIdByJobId = new Map<string, string>();
    drafts.forEach((draft, jobId) => customerIdByJobId.set(jobId, draft.customer_id));
    for (const { kind, status, payload } of outbox) {
      const isRejectedCompletion = kind === 'completeJob' && status === 'failed';
      const holdsWork = kind === 'completeJob' || kind === 'uploadPhoto';
      if (holdsWork && (isRejectedCompletion || !jobs.has(payload.job_id))) {
        customerIdByJobId.set(payload.job_id, payload.customer_id);
      }
    }
    return [...customerIdByJobId]
      .map(([jobId, customerId]) => ({ jobId, customerId }))
      .filter(({ jobId }) => {
        // A closed job of today still has its own row.
        const job = jobs.get(jobId);
        return !job || (!isJobOpen(job) && job.date !== today);
      });
  },
);

export const selectJobsToday = createSelector(
  [
    selectOpenJobs,
    (state: AccountState) => selectDayJobs(state, state.today),
    selectCompletedOverdueJobs,
    selectOrphanedWork,
    selectNextWorkDay,
    (state: AccountState) => state.today,
  ],
  (openJobs, dayJobs, completedOverdueJobs, orphanedWork, nextWorkDay, today): JobsToday => ({
    today,
    offers: openJobs.filter(job => job.status === 'offered'),
    dayJobs: dayJobs.filter(job => job.status !== 'offered'),
    overdueJobs: openJobs.filter(job => job.status !== 'offered' && job.date < today),
    completedOverdueJobs,
    orphanedWork,
    nextWorkDay,
  }),
);
