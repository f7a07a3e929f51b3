import type { Job } from '../../domain/documents';
import { countAssignedJobs } from '../../domain/schedule';
import type { JobsToday, OrphanedWork } from './selectors';

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type TodayItem = { key: string } & (
  | { type: 'offer' | 'compactOffer'; job: Job }
  | { type: 'header'; title: string; detail?: string }
  | ({ type: 'job'; job: Job } & RowPosition)
  | ({ type: 'orphanedWork'; work: OrphanedWork } & RowPosition)
  /** Replaces the day's jobs while they are not downloaded, or when there are none. */
  | { type: 'placeholder' }
);

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function buildSection(title: string, detail: string | undefined, rows: TodayItem[]): TodayItem[] {
  return rows.length > 0 ? [{ type: 'header', key: title, title, detail }, ...rows] : [];
}

function buildJobRows(jobs: Job[]): TodayItem[] {
  return jobs.map((job, index) => ({
    type: 'job',
    key: `job/${job.id}`,
    job,
    ...getRowPosition(index, jobs.length),
  }));
}

function formatProgress(jobs: Job[]): string | undefined {
  const jobCount = countAssignedJobs(jobs);
  const completedCount = jobs.filter(job => job.status === 'completed').length;
  return jobCount > 0 ? `${completedCount} of ${jobCount} completed` : undefined;
}

/** Flattens Today's sections into the items of one virtualised list. */
export function buildTodayItems(jobsToday: JobsToday, isLoaded: boolean): TodayItem[] {
  const { today, offers, dayJobs, overdueJobs, completedOverdueJobs, orphanedWork } = jobsToday;
  const isDayEmpty = dayJobs.length === 0 && !offers.some(job => job.date === today);
  const offerItems = offers.map((job, index): TodayItem => ({
    type: index === 0 ? 'offer' : 'compactOffer',
    key: `offer/${job.id}`,
    job,
  }));
  const placeholderItems: TodayItem[] =
    isDayEmpty || !isLoaded ? [{ type: 'placeholder', key: 'placeholder' }] : [];
  const orphanedWorkRows = orphanedWork.map((work, index): TodayItem => ({
    type: 'orphanedWork',
    key: `orphanedWork/${work.jobId}`,
    work,
    ...getRowPosition(index, orphanedWork.length),
  }));

  return [
    ...offerItems,
    ...buildSection('Your jobs', formatProgress(dayJobs), buildJobRows(dayJobs)),
    ...placeholderItems,
    ...buildSection('Still open', 'From earlier days', buildJobRows(overdueJobs)),
    ...buildSection('Finished today', 'From earlier days', buildJobRows(completedOverdueJobs)),
    ...buildSection('Kept on this phone', undefined, orphanedWorkRows),
  ];
}
