import { buildProfile } from '../../dev/data/builders';
import type { Role } from '../../src/domain/documents';
import {
  buildBaseQueries,
  buildCustomerPaymentsQuery,
  buildCustomerQuery,
  buildDayVisitsQuery,
  buildJobPhotosQuery,
  type DocumentQuery,
} from '../../src/domain/queries';

const DATE = '2027-01-12';

function listQueries(role: Role, screenQueries: DocumentQuery[]) {
  const profile = buildProfile({ id: 'owner', org_id: 'org-1', role });
  return [...buildBaseQueries(profile, DATE), ...screenQueries].map(query => ({ profile, query }));
}

/** One example of every query that the app sends, with a profile that sends it. */
export const APP_QUERIES = [
  ...listQueries('dispatched', [buildCustomerQuery('customer-1'), buildJobPhotosQuery('job-1')]),
  ...listQueries('round', [buildDayVisitsQuery(DATE), buildCustomerPaymentsQuery('customer-1')]),
];
