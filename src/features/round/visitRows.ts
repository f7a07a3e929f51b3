import { createSelector } from 'reselect';
import type { Customer, Visit } from '../../domain/documents';
import type { AccountState } from '../../store/accountStore';
import { selectMessages } from '../../store/messageSelectors';
import { selectDayVisits } from '../../store/scheduleSelectors';

/** Each field is a document or a primitive, so a row that is spread as props is memoised. */
export interface VisitRowData {
  visit: Visit;
  customer: Customer | undefined;
  /** One-based position in the day. */
  visitNumber: number;
  hasUnreadMessage: boolean;
  /** Set on the first row of each round, and only on a day that has several rounds. */
  groupTitle: string | null;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

const selectUnreadCustomerIds = createSelector(
  [selectMessages],
  messages => new Set(messages.filter(({ read }) => !read).map(message => message.customer_id)),
);

/** The rows of a date, in round order. */
export const selectVisitRows = createSelector(
  [
    selectDayVisits,
    (state: AccountState) => state.documents.customers,
    (state: AccountState) => state.documents.rounds,
    selectUnreadCustomerIds,
  ],
  (visits, customers, rounds, unreadCustomerIds): VisitRowData[] => {
    const hasSeveralRounds = visits.some(visit => visit.round_id !== visits[0]?.round_id);
    return visits.map((visit, index) => {
      const isFirstInGroup = visits[index - 1]?.round_id !== visit.round_id;
      const hasTitle = hasSeveralRounds && isFirstInGroup;
      return {
        visit,
        customer: customers.get(visit.customer_id),
        visitNumber: index + 1,
        hasUnreadMessage: unreadCustomerIds.has(visit.customer_id),
        groupTitle: hasTitle ? rounds.get(visit.round_id)?.name || 'Other stops' : null,
        isFirstInGroup,
        isLastInGroup: visits[index + 1]?.round_id !== visit.round_id,
      };
    });
  },
);
