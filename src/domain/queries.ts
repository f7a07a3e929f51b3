import { addCalendarDays, getDayStart, getWeekStart, type CalendarDate } from './dates';
import type { AnyDocument, CollectionName, Profile, Role } from './documents';
import type { DocumentSet } from './documentSet';

export const MESSAGE_PAGE_SIZE = 50;

export type QueryFilter =
  | { field: string; operator: '==' | '>=' | '<'; value: string }
  | { field: string; operator: 'in'; value: string[] }
  /** `value` is epoch milliseconds, and `field` is a timestamp at or after it. */
  | { field: string; operator: 'since'; value: number };

/** A query that runs on the server and on the cache. The server's adds the ownership filters. */
export interface DocumentQuery {
  /** Identifies the query. Starts with the collection name. */
  key: string;
  collection: CollectionName;
  filters: QueryFilter[];
  /** The parent job of a photos query. */
  jobId?: string;
  /** Restricts the query to one document. */
  documentId?: string;
  /** Keeps the `count` documents with the latest timestamp in `field`. */
  latest?: { field: string; count: number };
}

export const OPEN_JOBS_QUERY: DocumentQuery = {
  key: 'jobs/open',
  collection: 'jobs',
  filters: [{ field: 'status', operator: 'in', value: ['offered', 'accepted', 'in_progress'] }],
};

export const CUSTOMERS_QUERY: DocumentQuery = {
  key: 'customers',
  collection: 'customers',
  filters: [],
};

const ROUNDS_QUERY: DocumentQuery = { key: 'rounds', collection: 'rounds', filters: [] };

/** The jobs or visits, by `role`, of the Monday-start week that contains `date`. */
export function buildWeekQuery(role: Role, date: CalendarDate): DocumentQuery {
  const collection = role === 'round' ? 'visits' : 'jobs';
  const weekStart = getWeekStart(date);
  return {
    key: `${collection}/week/${weekStart}`,
    collection,
    filters: [
      { field: 'date', operator: '>=', value: weekStart },
      { field: 'date', operator: '<', value: addCalendarDays(weekStart, 7) },
    ],
  };
}

export function buildDayVisitsQuery(date: CalendarDate): DocumentQuery {
  return {
    key: `visits/day/${date}`,
    collection: 'visits',
    filters: [{ field: 'date', operator: '==', value: date }],
  };
}

function buildOverdueVisitsQuery(before: CalendarDate): DocumentQuery {
  return {
    key: `visits/overdue/${before}`,
    collection: 'visits',
    filters: [
      { field: 'status', operator: '==', value: 'scheduled' },
      { field: 'date', operator: '<', value: before },
    ],
  };
}

export function buildJobPhotosQuery(jobId: string): DocumentQuery {
  return {
    key: `photos/${jobId}`,
    collection: 'photos',
    jobId,
    filters: [{ field: 'job_id', operator: '==', value: jobId }],
  };
}

export function buildCustomerQuery(customerId: string): DocumentQuery {
  return {
    key: `customers/${customerId}`,
    collection: 'customers',
    documentId: customerId,
    filters: [],
  };
}

function buildRecentPaymentsQuery(uid: string, since: CalendarDate): DocumentQuery {
  return {
    key: `payments/recent/${since}`,
    collection: 'payments',
    filters: [
      { field: 'taken_by', operator: '==', value: uid },
      { field: 'updated_at', operator: 'since', value: getDayStart(since).getTime() },
    ],
  };
}

export function buildCustomerPaymentsQuery(customerId: string): DocumentQuery {
  return {
    key: `payments/customer/${customerId}`,
    collection: 'payments',
    filters: [{ field: 'customer_id', operator: '==', value: customerId }],
  };
}

export function buildMessagesQuery(count: number): DocumentQuery {
  return {
    key: `messages/latest/${count}`,
    collection: 'messages',
    filters: [],
    latest: { field: 'received_at', count },
  };
}

/** The queries that stay subscribed, and cached, whichever screen is open. */
export function buildBaseQueries(profile: Profile, today: CalendarDate): DocumentQuery[] {
  const weekQueries = [0, 7, -7, 14].map(dayOffset =>
    buildWeekQuery(profile.role, addCalendarDays(today, dayOffset)),
  );
  if (profile.role === 'dispatched') {
    return [OPEN_JOBS_QUERY, ...weekQueries];
  }
  const lastWeekStart = getWeekStart(addCalendarDays(today, -7));
  return [
    ...weekQueries,
    CUSTOMERS_QUERY,
    ROUNDS_QUERY,
    buildOverdueVisitsQuery(lastWeekStart),
    buildRecentPaymentsQuery(profile.id, lastWeekStart),
    buildMessagesQuery(MESSAGE_PAGE_SIZE),
  ];
}

function getField(document: Record<string, unknown>, field: string): unknown {
  return document[field];
}

function matchesFilter(document: AnyDocument, filter: QueryFilter): boolean {
  const value = getField(document, filter.field);
  switch (filter.operator) {
    case '==':
      return value === filter.value;
    case '>=':
      return String(value) >= filter.value;
    case '<':
      return String(value) < filter.value;
    case 'in':
      return filter.value.includes(String(value));
    case 'since':
      return Number(value) >= filter.value;
  }
}

export function runQuery(documents: DocumentSet, query: DocumentQuery): AnyDocument[] {
  const collection: ReadonlyMap<string, AnyDocument> = documents[query.collection];
  if (query.documentId) {
    const document = collection.get(query.documentId);
    return document ? [document] : [];
  }
  let matches = Array.from(collection.values());
  for (const filter of query.filters) {
    matches = matches.filter(document => matchesFilter(document, filter));
  }
  if (!query.latest) {
    return matches;
  }
  const { field, count } = query.latest;
  return matches
    .sort((first, second) => Number(getField(second, field)) - Number(getField(first, field)))
    .slice(0, count);
}
