import { createSelector, createStructuredSelector } from 'reselect';
import { compareStrings } from '../../domain/compare';
import { addCalendarDays, getDayStart, type CalendarDate } from '../../domain/dates';
import type { Customer, Visit } from '../../domain/documents';
import { findDayPayments, getPaymentTotals } from '../../domain/paymentTotals';
import { buildWeekQuery, CUSTOMERS_QUERY } from '../../domain/queries';
import {
  findScheduledVisit,
  getDayProgress,
  getDayTotals,
  isVisitScheduled,
  sortVisits,
} from '../../domain/schedule';
import type { AccountState } from '../../store/accountStore';
import { selectMessages } from '../../store/messageSelectors';
import {
  selectDayTotals,
  selectDayVisits,
  selectVisitDrafts,
  selectVisitsByDate,
} from '../../store/scheduleSelectors';
import { selectQueryStatus, type QueryStatus } from '../../store/syncSelectors';
import { selectVisitRows } from './visitRows';

const RECENT_MESSAGE_DAY_COUNT = 3;

function selectDate(_state: AccountState, date: CalendarDate): CalendarDate {
  return date;
}

const selectDayQueryKeys = createSelector([selectDate], date => [
  buildWeekQuery('round', date).key,
  CUSTOMERS_QUERY.key,
]);

function selectDayQueryStatus(state: AccountState, date: CalendarDate): QueryStatus {
  return selectQueryStatus(state, selectDayQueryKeys(state, date));
}

const selectDayProgress = createSelector([selectDayVisits], getDayProgress);

const selectDayPayments = createSelector(
  [
    (state: AccountState) => state.documents.payments,
    (state: AccountState) => state.profile.id,
    selectDate,
  ],
  findDayPayments,
);

const selectPaymentTotals = createSelector(
  [selectDayVisits, (state: AccountState) => state.documents.customers, selectDayPayments],
  getPaymentTotals,
);

/** Undefined when the day has no scheduled visit. */
export function selectResumeVisitId(state: AccountState, date: CalendarDate): string | undefined {
  const storedVisitId = state.records.runPositions.get(date)?.visit_id;
  return findScheduledVisit(selectDayVisits(state, date), storedVisitId)?.id;
}

/** A move does not count, because it can be made days in advance. */
function selectIsDayStarted(state: AccountState, date: CalendarDate): boolean {
  const { counts } = selectDayProgress(state, date);
  return state.records.runPositions.has(date) || counts.done + counts.skipped > 0;
}

const selectRoundNames = createSelector(
  [selectDayVisits, (state: AccountState) => state.documents.rounds],
  (visits, rounds) =>
    [...new Set(visits.map(visit => visit.round_id))].map(id => rounds.get(id)?.name),
);

/** Oldest day first, each in round order. */
const selectOverdueVisits = createSelector(
  [selectVisitsByDate, selectDate],
  (visitsByDate, today) =>
    [...visitsByDate]
      .filter(([date, visits]) => date < today && visits.some(isVisitScheduled))
      .sort(([first], [second]) => compareStrings(first, second))
      .flatMap(([, visits]) => sortVisits(visits).filter(isVisitScheduled)),
);

const selectNextWorkDay = createSelector(
  [selectVisitsByDate, selectVisitDrafts, selectDate],
  (visitsByDate, drafts, today) => {
    const [nextDay] = [...visitsByDate]
      .filter(([date, visits]) => date > today && visits.some(isVisitScheduled))
      .sort(([first], [second]) => compareStrings(first, second));
    return nextDay ? { date: nextDay[0], ...getDayTotals(nextDay[1], drafts) } : null;
  },
);

/** Takes the state and today's date. */
export const selectRoundToday = createStructuredSelector({
  date: selectDate,
  queryStatus: selectDayQueryStatus,
  rows: selectVisitRows,
  roundNames: selectRoundNames,
  totals: selectDayTotals,
  progress: selectDayProgress,
  isStarted: selectIsDayStarted,
  resumeVisitId: selectResumeVisitId,
  overdueVisits: selectOverdueVisits,
  nextWorkDay: selectNextWorkDay,
  malformedDocumentCount: (state: AccountState) => state.malformedDocumentCount,
});

export type RoundTodayData = ReturnType<typeof selectRoundToday>;

const selectRecentMessages = createSelector([selectMessages, selectDate], (messages, date) => {
  const startMs = getDayStart(addCalendarDays(date, -RECENT_MESSAGE_DAY_COUNT)).getTime();
  return messages.filter(message => message.received_at >= startMs);
});

/** Takes the state, a date and the id of the visit to show. */
export const selectRunMode = createSelector(
  [
    selectDayQueryStatus,
    selectVisitRows,
    selectDayProgress,
    selectPaymentTotals,
    selectRecentMessages,
    (_state: AccountState, _date: CalendarDate, visitId: string | undefined) => visitId,
  ],
  (queryStatus, rows, progress, paymentTotals, messages, visitId) => {
    const index = rows.findIndex(row => row.visit.id === visitId);
    const currentRow = rows[index];
    return {
      queryStatus,
      rows,
      progress,
      paymentTotals,
      currentRow,
      previousRow: rows[index - 1],
      nextRow: rows[index + 1],
      messages: messages.filter(message => message.customer_id === currentRow?.visit.customer_id),
    };
  },
);

export type RunModeData = ReturnType<typeof selectRunMode>;

export interface SummaryRowData {
  /** Done and not paid in full, or skipped. */
  visit: Visit;
  customer: Customer | undefined;
  /** The unpaid part of a done visit, or the price of a skipped one. */
  amountPence: number;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

const selectSkippedVisits = createSelector([selectDayVisits], visits =>
  visits.filter(visit => visit.status === 'skipped'),
);

const selectSummaryRows = createSelector(
  [selectPaymentTotals, selectSkippedVisits, (state: AccountState) => state.documents.customers],
  ({ unpaidVisits }, skippedVisits, customers): SummaryRowData[] => {
    const groups = [
      unpaidVisits.map(({ visit, unpaidPence }) => ({ visit, amountPence: unpaidPence })),
      skippedVisits.map(visit => ({ visit, amountPence: visit.price_pence })),
    ];
    return groups.flatMap(group =>
      group.map(({ visit, amountPence }, index) => ({
        visit,
        customer: customers.get(visit.customer_id),
        amountPence,
        isFirstInGroup: index === 0,
        isLastInGroup: index === group.length - 1,
      })),
    );
  },
);

/** Takes the state and a date. */
export const selectDaySummary = createStructuredSelector({
  date: selectDate,
  progress: selectDayProgress,
  paymentTotals: selectPaymentTotals,
  rows: selectSummaryRows,
  skippedVisits: selectSkippedVisits,
});

export type DaySummaryData = ReturnType<typeof selectDaySummary>;
