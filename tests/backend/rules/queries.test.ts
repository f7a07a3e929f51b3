import { getDocs } from 'firebase/firestore';
import { buildFirestoreQuery } from '../../../src/api/firestoreQuery';
import { APP_QUERIES } from '../../support/appQueries';
import { ASSIGNED, isAllowed, seedDocuments } from '../support/rulesEnvironment';

test.each(APP_QUERIES)('allows $query.key', async ({ profile, query }) => {
  await seedDocuments({ 'profiles/owner': profile, 'jobs/job-1': ASSIGNED });

  expect(
    await isAllowed(firestore => getDocs(buildFirestoreQuery(firestore, profile, query))),
  ).toBe(true);
});
