import { buildCustomer, buildVisit } from '../../../dev/data/builders';
import { buildSkipVisit } from '../../../dev/data/mutationBuilders';
import { overrideApi } from '../../../dev/harness/serviceOverrides';
import { buildWeekQuery } from '../../domain/queries';
import { selectQueryStatus } from '../../store/syncSelectors';
import { advanceClock, getShownStatus, otherVisit, startRoundPhone, visit } from './fixtures';

const THIS_WEEK_KEY = buildWeekQuery('round', '2027-01-12').key;

test('removes a visit that the office deletes', async () => {
  const phone = await startRoundPhone();

  phone.server.deleteDocument('visits', visit.id);
  await advanceClock(0);

  expect(getShownStatus(phone)).toBeUndefined();
});

test('never drops a visit that passes from one listener to another', async () => {
  const phone = await startRoundPhone();
  const shownStatuses = new Set();
  phone.getEngine().store.subscribe(() => shownStatuses.add(getShownStatus(phone)));

  phone.server.updateDocument('visits', visit.id, { date: '2027-01-19' });
  await advanceClock(0);

  expect([...shownStatuses]).toEqual(['scheduled']);
});

test('subscribes again after the server ends a listener', async () => {
  let isRefusing = true;
  const phone = await startRoundPhone({
    overrideServices: overrideApi(api => ({
      subscribeToQuery: (query, observer) =>
        api.subscribeToQuery(
          query,
          isRefusing ? { ...observer, onSnapshot: observer.onError } : observer,
        ),
    })),
  });

  isRefusing = false;
  await advanceClock(1000);

  expect(getShownStatus(phone)).toBe('scheduled');
});

test('reports an unreadable cache page as not downloaded', async () => {
  const phone = await startRoundPhone({ network: 'offline' });

  phone.storage.values.set('accounts/worker-1/cache/visits/0', '{"version":1,"da');
  await phone.restartApp();

  expect(selectQueryStatus(phone.getState(), [THIS_WEEK_KEY])).toBe('unavailable');
});

test('splits 3,000 customers into values under 100 KB', async () => {
  const customers = Array.from({ length: 3000 }, () => buildCustomer());

  const phone = await startRoundPhone({ documents: { customers } });

  const sizes = [...phone.storage.values.values()].map(value => value.length);
  expect(sizes.length).toBeGreaterThan(30);
  expect(Math.max(...sizes)).toBeLessThan(100_000);
});

test('prunes old visits except those that are scheduled or named by an item', async () => {
  const doneVisit = buildVisit({ status: 'done' });
  const phone = await startRoundPhone({
    network: 'offline',
    documents: { visits: [visit, otherVisit, doneVisit] },
  });
  await phone.enqueueAction([buildSkipVisit(visit)]);

  jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
  await phone.restartApp();
  await advanceClock(5000);

  expect([...phone.getState().documents.visits.keys()]).toEqual([visit.id, otherVisit.id]);
});

test('changes the date at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-12T23:59:00Z'));
  const phone = await startRoundPhone();

  await advanceClock(60_000);

  expect(phone.getState().today).toBe('2027-01-13');
});

test('changes the date on returning to the foreground', async () => {
  const phone = await startRoundPhone();

  jest.setSystemTime(new Date('2027-01-14T07:00:00Z'));
  await phone.getEngine().handleForeground();

  expect(phone.getState().today).toBe('2027-01-14');
});
