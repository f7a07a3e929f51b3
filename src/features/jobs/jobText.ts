import type { NextStep } from '../../components/EmptyDayCard';
import { toCalendarDate, type CalendarDate } from '../../domain/dates';
import { MAX_NOTES_LENGTH, type Job } from '../../domain/documents';
import { getNotesLength } from '../../domain/jobDraft';
import { formatDate, formatDayName, formatRelativeDate, formatTime } from '../../utils/dateText';
import { formatCount, joinDetails } from '../../utils/text';
import type { JobsToday } from './selectors';

export function getTimeWindowParts({
  window_start: start,
  window_end: end,
}: Job): [string, string] {
  if (start) {
    return end ? [start, end] : ['From', start];
  }
  return end ? ['By', end] : ['Any', 'time'];
}

/** "Today, 10:00–12:00" or "Thu 14 Jan · From 13:00". */
export function formatJobSchedule(job: Job, today: CalendarDate): string {
  const date = formatRelativeDate(job.date, today);
  const parts = getTimeWindowParts(job);
  return job.window_start && job.window_end
    ? `${date}, ${parts.join('–')}`
    : joinDetails([date, parts.join(' ')]);
}

/** "Completed at 11:40", with the date when it is not `today`. */
export function formatCompletionTitle(completedAt: number | null, today: CalendarDate): string {
  if (completedAt === null) {
    return 'Job completed';
  }
  const date = toCalendarDate(completedAt);
  const dateText = date === today ? '' : ` ${formatDate(date, 'EEE d MMM')}`;
  return `Completed${dateText} at ${formatTime(completedAt)}`;
}

export function getNextStep({ today, nextWorkDay }: JobsToday): NextStep {
  if (!nextWorkDay) {
    return {
      message: 'New jobs from the office will appear here.',
      buttonLabel: 'Open Calendar',
      date: today,
    };
  }
  const dayName = formatDayName(nextWorkDay.date, today);
  return {
    message: `Next up is ${dayName}: ${formatCount(nextWorkDay.jobCount, 'job')}.`,
    buttonLabel: `See ${dayName}`,
    date: nextWorkDay.date,
  };
}

export function formatOnMyWayText(workerName: string): string {
  const name = workerName.trim();
  return `Hello${name && `, it’s ${name}`}. I’m on my way to you now.`;
}

export function getNotesError(notes: string): string | null {
  const length = getNotesLength(notes);
  if (length > MAX_NOTES_LENGTH) {
    const excess = formatCount(length - MAX_NOTES_LENGTH, 'character');
    return `Your notes are ${excess} too long. Shorten them to submit.`;
  }
  return length === 0 ? 'Add a note about the work before you submit.' : null;
}

/** `hasLocalPhotos`: the job has photos, and the build has no MediaStore to upload them to. */
export function describeSubmission(isOnline: boolean, hasLocalPhotos: boolean): string {
  const text = isOnline ? 'Sending it to the office.' : 'It will send when you’re back online.';
  return hasLocalPhotos ? `${text} Your photos stay on this phone.` : text;
}
