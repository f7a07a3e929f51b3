import { compareStrings } from './compare';
import type { Job, Visit } from './documents';
import { getVisitPricePence, type VisitDrafts } from './visitPrice';

export interface DayTotals {
  visitCount: number;
  valuePence: number;
}

export interface DayProgress {
  counts: Record<Visit['status'], number>;
  /** The value of the done visits. */
  donePence: number;
}

/** Sorts after every HH:mm time. */
const UNTIMED = '99:99';

/** Moved visits count on their target day instead. */
export function getDayTotals(visits: readonly Visit[], drafts: VisitDrafts): DayTotals {
  const countedVisits = visits.filter(visit => visit.status !== 'moved');
  return {
    visitCount: countedVisits.length,
    valuePence: countedVisits.reduce(
      (total, visit) => total + getVisitPricePence(visit, drafts),
      0,
    ),
  };
}

/**
 * Orders one day's visits by round, then by seq. Visits moved in from another day follow by seq
 * alone, so that they stay at the end of the day whichever round they belong to.
 */
export function sortVisits(visits: readonly Visit[]): Visit[] {
  const bySeq = [...visits].sort(
    (first, second) =>
      first.seq - second.seq ||
      compareStrings(first.round_id, second.round_id) ||
      compareStrings(first.id, second.id),
  );
  const plannedCount = bySeq.map(visit => visit.moved_from_id).lastIndexOf(null) + 1;
  const plannedVisits = bySeq.slice(0, plannedCount);
  const roundIds = [...new Set(plannedVisits.map(visit => visit.round_id))];
  return [
    ...roundIds.flatMap(roundId => plannedVisits.filter(visit => visit.round_id === roundId)),
    ...bySeq.slice(plannedCount),
  ];
}

export function getDayProgress(visits: readonly Visit[]): DayProgress {
  const counts = { scheduled: 0, done: 0, skipped: 0, moved: 0 };
  let donePence = 0;
  for (const { status, price_pence } of visits) {
    counts[status] += 1;
    donePence += status === 'done' ? price_pence : 0;
  }
  return { counts, donePence };
}

export function isVisitScheduled(visit: Visit): boolean {
  return visit.status === 'scheduled';
}

/** The first scheduled visit at or after `startVisitId`, wrapping round to the start of `visits`. */
export function findScheduledVisit(
  visits: readonly Visit[],
  startVisitId: string | undefined,
): Visit | undefined {
  const startIndex = visits.findIndex(visit => visit.id === startVisitId);
  return (
    visits.find((visit, index) => index >= startIndex && isVisitScheduled(visit)) ??
    visits.find(isVisitScheduled)
  );
}

export function isJobOpen(job: Job): boolean {
  return job.status !== 'completed' && job.status !== 'declined';
}

/** Declined jobs are listed, but are not work. */
export function countAssignedJobs(jobs: readonly Job[]): number {
  return jobs.filter(job => job.status !== 'declined').length;
}

function getSortTime(job: Job): string {
  return job.window_start ?? job.window_end ?? UNTIMED;
}

/** By date and time window, with untimed jobs last in their day and declined jobs last of all. */
export function sortJobs(jobs: readonly Job[]): Job[] {
  return [...jobs].sort(
    (first, second) =>
      Number(first.status === 'declined') - Number(second.status === 'declined') ||
      compareStrings(first.date, second.date) ||
      compareStrings(getSortTime(first), getSortTime(second)) ||
      compareStrings(first.id, second.id),
  );
}
