import { buildVisit } from '../../../../dev/data/builders';
import { buildCompleteVisit, buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import { flushMicrotasks } from '../../../../dev/harness/FakePhone';
import { startDay } from '../../../../tests/support/startDay';
import { createRunState, reduceRunState } from '../runState';

/** Opens Run mode on visits with the ids visit-1, visit-2 and so on, and follows the store. */
async function startRun(statuses, requestedVisitId) {
  const day = await startDay(
    statuses.map((status, index) => ({
      id: `visit-${index + 1}`,
      status,
      customer: { balance_pence: 2000 },
    })),
  );
  let run = createRunState(day.phone.getState(), requestedVisitId);
  day.phone.getEngine().store.subscribe((state, previousState) => {
    run = reduceRunState(run, { type: 'updateVisits', previousState, state });
  });
  return { ...day, getRun: () => flushMicrotasks().then(() => run) };
}

const THREE_SCHEDULED = ['scheduled', 'scheduled', 'scheduled'];

test('opens at the first scheduled visit when the requested one is not on the day', async () => {
  const { getRun } = await startRun(['done', 'scheduled'], 'deleted-visit');

  expect((await getRun()).visitId).toBe('visit-2');
});

describe('after an action of the worker', () => {
  test('wraps round to a visit that was passed', async () => {
    const { phone, visits, getRun } = await startRun(['done', 'scheduled', 'scheduled'], 'visit-3');

    await phone.enqueueAction([buildCompleteVisit(visits[2])]);

    expect(await getRun()).toMatchObject({ visitId: 'visit-2', isFinished: false });
  });

  test('finishes when no visit is left scheduled', async () => {
    const { phone, visits, getRun } = await startRun(['skipped', 'scheduled']);

    await phone.enqueueAction([buildCompleteVisit(visits[1])]);

    expect((await getRun()).isFinished).toBe(true);
  });

  test('stays on the visit when a payment settles only the earlier balance', async () => {
    const { phone, customers, getRun } = await startRun(THREE_SCHEDULED);

    await phone.enqueueAction([buildRecordPayment(customers[0])]);

    expect((await getRun()).visitId).toBe('visit-1');
  });
});

describe('after a change by the office', () => {
  test.each([
    ['adds an earlier visit', server => server.putDocument('visits', buildVisit({ seq: 0 }))],
    ['removes an earlier visit', server => server.deleteDocument('visits', 'visit-1')],
    ['reorders the day', server => server.updateDocument('visits', 'visit-2', { seq: 9 })],
    ['completes it', server => server.updateDocument('visits', 'visit-2', { status: 'done' })],
  ])('stays on the current visit when the office %s', async (_name, changeServer) => {
    const { phone, getRun } = await startRun(THREE_SCHEDULED, 'visit-2');

    changeServer(phone.server);

    expect((await getRun()).visitId).toBe('visit-2');
  });

  test('goes to the following visit when the current one is given another date', async () => {
    const { phone, getRun } = await startRun(THREE_SCHEDULED, 'visit-2');

    phone.server.updateDocument('visits', 'visit-2', { date: '2027-01-14' });

    expect(await getRun()).toMatchObject({ visitId: 'visit-3', removedVisit: { id: 'visit-2' } });
  });

  test('stays on the customer when their visit is replaced by a new one', async () => {
    const { phone, visits, getRun } = await startRun(THREE_SCHEDULED, 'visit-2');

    phone.server.putDocument('visits', { ...visits[1], id: 'replacement', seq: 9 });
    phone.server.deleteDocument('visits', 'visit-2');

    expect(await getRun()).toMatchObject({ visitId: 'replacement', removedVisit: null });
  });

  test('shows a visit that is added to an empty day', async () => {
    const { phone, getRun } = await startRun([]);

    phone.server.putDocument('visits', buildVisit({ id: 'added' }));

    expect((await getRun()).visitId).toBe('added');
  });
});
