import { createSelector } from 'reselect';
import type { CalendarDate } from '../domain/dates';
import type { Job, Visit } from '../domain/documents';
import { getDayTotals, sortJobs, sortVisits } from '../domain/schedule';
import { getVisitPricePence, type VisitDrafts } from '../domain/visitPrice';
import type { AccountState } from './accountStore';

const NO_DOCUMENTS: never[] = [];

function groupByDate<T extends Job | Visit>(
  documents: ReadonlyMap<string, T>,
): ReadonlyMap<CalendarDate, T[]> {
  const documentsByDate = new Map<CalendarDate, T[]>();
  documents.forEach(document => {
    const group = documentsByDate.get(document.date);
    if (group) {
      group.push(document);
    } else {
      documentsByDate.set(document.date, [document]);
    }
  });
  return documentsByDate;
}

/** Each day's visits are unsorted. */
export const selectVisitsByDate = createSelector(
  [(state: AccountState) => state.documents.visits],
  groupByDate<Visit>,
);

/** Each day's jobs are unsorted. */
export const selectJobsByDate = createSelector(
  [(state: AccountState) => state.documents.jobs],
  groupByDate<Job>,
);

function selectUnsortedDayVisits(state: AccountState, date: CalendarDate): Visit[] {
  return selectVisitsByDate(state).get(date) ?? NO_DOCUMENTS;
}

/** In round order. A visit's stop number is its index here plus one. */
export const selectDayVisits = createSelector([selectUnsortedDayVisits], sortVisits);

export function selectVisitDrafts(state: AccountState): VisitDrafts {
  return state.records.visitDrafts;
}

export function selectVisitPricePence(state: AccountState, visit: Visit): number {
  return getVisitPricePence(visit, selectVisitDrafts(state));
}

export const selectDayTotals = createSelector(
  [selectUnsortedDayVisits, selectVisitDrafts],
  getDayTotals,
);

export const selectDayJobs = createSelector(
  [(state: AccountState, date: CalendarDate) => selectJobsByDate(state).get(date) ?? NO_DOCUMENTS],
  sortJobs,
);
