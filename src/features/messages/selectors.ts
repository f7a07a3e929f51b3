import { createSelector } from 'reselect';
import { getDayStart, toCalendarDate, type CalendarDate } from '../../domain/dates';
import type { Customer, Message, Visit } from '../../domain/documents';
import type { AccountState } from '../../store/accountStore';
import { selectMessages } from '../../store/messageSelectors';
import { selectDayVisits } from '../../store/scheduleSelectors';

const MAX_OTHER_MESSAGE_COUNT = 5;

export interface TodayVisit {
  visit: Visit;
  /** The visit's position in today's round, from 1. */
  visitNumber: number;
}

export interface MessageRowData {
  message: Message;
  customer: Customer | undefined;
  /** Both are undefined unless the customer is on today's round. */
  visitNumber: number | undefined;
  visitStatus: Visit['status'] | undefined;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type MessageListItem =
  { type: 'day'; date: CalendarDate } | { type: 'message'; row: MessageRowData };

interface MessageDay {
  date: CalendarDate;
  startMs: number;
  messages: Message[];
}

function selectCustomers(state: AccountState): ReadonlyMap<string, Customer> {
  return state.documents.customers;
}

/** For a customer with several visits today, the first that is still scheduled. */
const selectTodayVisitByCustomerId = createSelector(
  [(state: AccountState) => selectDayVisits(state, state.today)],
  visits => {
    const visitByCustomerId = new Map<string, TodayVisit>();
    visits.forEach((visit, index) => {
      const earlierStatus = visitByCustomerId.get(visit.customer_id)?.visit.status;
      if (visit.status !== 'moved' && earlierStatus !== 'scheduled') {
        visitByCustomerId.set(visit.customer_id, { visit, visitNumber: index + 1 });
      }
    });
    return visitByCustomerId;
  },
);

const selectMessageDays = createSelector([selectMessages], messages => {
  const days: MessageDay[] = [];
  for (const message of messages) {
    const day = days.at(-1);
    if (day && message.received_at >= day.startMs) {
      day.messages.push(message);
    } else {
      const date = toCalendarDate(message.received_at);
      days.push({ date, startMs: getDayStart(date).getTime(), messages: [message] });
    }
  }
  return days;
});

/** Newest first, each day's messages after an item for its heading. */
export const selectMessageList = createSelector(
  [selectMessageDays, selectCustomers, selectTodayVisitByCustomerId],
  (days, customers, visitByCustomerId) =>
    days.flatMap(({ date, messages }): MessageListItem[] => {
      const messageItems = messages.map((message, index): MessageListItem => {
        const todayVisit = visitByCustomerId.get(message.customer_id);
        const row = {
          message,
          customer: customers.get(message.customer_id),
          visitNumber: todayVisit?.visitNumber,
          visitStatus: todayVisit?.visit.status,
          isFirstOfDay: index === 0,
          isLastOfDay: index === messages.length - 1,
        };
        return { type: 'message', row };
      });
      return [{ type: 'day', date }, ...messageItems];
    }),
);

export interface MessageDetail {
  message: Message;
  customer: Customer | undefined;
  todayVisit: TodayVisit | undefined;
  /** The customer's latest other messages. */
  otherMessages: Message[];
}

export const selectMessageDetail = createSelector(
  [
    selectMessages,
    selectCustomers,
    selectTodayVisitByCustomerId,
    (state: AccountState, messageId: string) => state.documents.messages.get(messageId),
  ],
  (messages, customers, visitByCustomerId, message): MessageDetail | null => {
    if (!message) {
      return null;
    }
    return {
      message,
      customer: customers.get(message.customer_id),
      todayVisit: visitByCustomerId.get(message.customer_id),
      otherMessages: messages
        .filter(other => other.customer_id === message.customer_id && other !== message)
        .slice(0, MAX_OTHER_MESSAGE_COUNT),
    };
  },
);
