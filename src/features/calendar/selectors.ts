import { createSelector } from 'reselect';
import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import { countAssignedJobs } from '../../domain/schedule';
import type { AccountState } from '../../store/accountStore';
import { selectDayJobs, selectDayTotals } from '../../store/scheduleSelectors';

export const DAYS_PER_WEEK = 7;

export interface WorkTotals {
  /** Visits for a round worker, and jobs for a dispatched worker. */
  count: number;
  /** Null for a dispatched worker, because jobs have no price. */
  valuePence: number | null;
}

export interface CalendarDay extends WorkTotals {
  date: CalendarDate;
}

export interface CalendarWeek extends WorkTotals {
  /** Monday first. */
  days: CalendarDay[];
}

export const selectCalendarDay = createSelector(
  [
    selectDayTotals,
    selectDayJobs,
    (state: AccountState) => state.profile.role,
    (_state: AccountState, date: CalendarDate) => date,
  ],
  ({ visitCount, valuePence }, jobs, role, date): CalendarDay =>
    role === 'round'
      ? { date, count: visitCount, valuePence }
      : { date, count: countAssignedJobs(jobs), valuePence: null },
);

const weekdaySelectors = Array.from(
  { length: DAYS_PER_WEEK },
  (_, dayOffset) => (state: AccountState, weekStart: CalendarDate) =>
    selectCalendarDay(state, addCalendarDays(weekStart, dayOffset)),
);

/** Takes the week's Monday. */
export const selectCalendarWeek = createSelector(weekdaySelectors, (...days): CalendarWeek => {
  const values = days.flatMap(day => day.valuePence ?? []);
  return {
    days,
    count: days.reduce((total, day) => total + day.count, 0),
    valuePence: values.length > 0 ? values.reduce((total, value) => total + value) : null,
  };
});
