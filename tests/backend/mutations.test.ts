import {
  buildCustomer,
  buildJob,
  buildMessage,
  buildProfile,
  buildVisit,
} from '../../dev/data/builders';
import {
  buildCompleteJob,
  buildCompleteVisit,
  buildDeclineJob,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
  buildStartJob,
  buildUploadPhoto,
} from '../../dev/data/mutationBuilders';
import {
  deleteDocument,
  findDocuments,
  readDocument,
  seedIsolatedScenario,
  updateDocument,
} from '../../dev/server/emulatorAdmin';
import { addCalendarDays, getToday } from '../../src/domain/dates';
import { planJobMutation } from '../../src/domain/mutations/jobPlans';
import { commitJobMutation } from '../../src/sync/sending/transactions';
import {
  sendAction,
  startEmulatorPhone,
  waitUntil,
  waitUntilFlushed,
} from './support/emulatorPhone';

async function startPhone(role, documents) {
  return startEmulatorPhone(
    await seedIsolatedScenario({ profile: buildProfile({ role }), ...documents }),
  );
}

test('declines a job with its reason', async () => {
  const job = buildJob({ status: 'offered' });
  const phone = await startPhone('dispatched', { jobs: [job] });

  await sendAction(phone, [buildDeclineJob(job, 'Too far')]);

  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'declined',
    decline_reason: 'Too far',
  });
});

test('completes a job through every missing transition', async () => {
  const job = buildJob({ status: 'offered' });
  const phone = await startPhone('dispatched', { jobs: [job] });

  await sendAction(phone, [buildCompleteJob(job, { notes: 'Fitted' })]);

  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    notes: 'Fitted',
  });
});

test('marks an uploaded photo in Firestore', async () => {
  const job = buildJob();
  const phone = await startPhone('dispatched', { jobs: [job] });
  await phone.services.photoFiles.savePhoto(
    phone.getState().profile.id,
    'photo-1',
    'file:///1.jpg',
  );

  await sendAction(phone, [buildCompleteJob(job), buildUploadPhoto(job, 'photo-1')]);

  expect(await findDocuments(`jobs/${job.id}/photos`)).toMatchObject([
    { id: 'photo-1', uploaded: true },
  ]);
});

test('loads the customers that a dispatched worker’s jobs name', async () => {
  const customers = [buildCustomer(), buildCustomer(), buildCustomer()];
  const jobs = [
    buildJob({ customer_id: customers[0].id }),
    buildJob({ customer_id: customers[1].id, status: 'completed' }),
  ];
  const phone = await startPhone('dispatched', { customers, jobs });

  await waitUntil(() => phone.getState().documents.customers.size >= 2);

  expect(new Set(phone.getState().documents.customers.keys())).toEqual(
    new Set([customers[0].id, customers[1].id]),
  );
});

test('follows an office change to the customer of an open job', async () => {
  const customer = buildCustomer();
  const phone = await startPhone('dispatched', {
    customers: [customer],
    jobs: [buildJob({ customer_id: customer.id })],
  });
  await waitUntil(() => phone.getState().listenerStates.get(`customers/${customer.id}`) === 'live');

  await updateDocument(`customers/${customer.id}`, { access_notes: 'Code 1234' });
  await waitUntil(() => phone.getState().documents.customers.get(customer.id).access_notes);

  expect(phone.getState().documents.customers.get(customer.id).access_notes).toBe('Code 1234');
});

test('rejects the completion of a reassigned job as withdrawn', async () => {
  const job = buildJob();
  const phone = await startPhone('dispatched', { jobs: [job] });
  await phone.setOnline(false);
  await phone.enqueueAction([buildCompleteJob(job)]);

  await updateDocument(`jobs/${job.id}`, { assignee_id: 'colleague' });
  await phone.setOnline(true);
  await waitUntilFlushed(phone);
  await waitUntil(() => !phone.getState().documents.jobs.has(job.id));

  expect(phone.getState().outbox).toMatchObject([{ last_error: 'job_withdrawn' }]);
});

test('skips a visit with its reason', async () => {
  const visit = buildVisit();
  const phone = await startPhone('round', { visits: [visit] });

  await sendAction(phone, [buildSkipVisit(visit, 'Gate locked')]);

  expect(await readDocument(`visits/${visit.id}`)).toMatchObject({
    status: 'skipped',
    skip_reason: 'Gate locked',
  });
});

test('moves visits after the highest seq of the target day', async () => {
  const date = addCalendarDays(getToday(), 60);
  const visits = [buildVisit({ seq: 1 }), buildVisit({ seq: 2 })];
  const phone = await startPhone('round', { visits: [...visits, buildVisit({ date, seq: 7 })] });
  const moves = visits.map(visit => buildMoveVisit(visit, { date }));

  await sendAction(phone, moves);

  const copies = await Promise.all(
    moves.map(({ payload }) => readDocument(`visits/${payload.copy_id}`)),
  );
  expect(copies.map(copy => copy.seq)).toEqual([8, 9]);
});

test('charges a done visit and subtracts its payment', async () => {
  const customer = buildCustomer({ balance_pence: 500 });
  const visit = buildVisit({ customer_id: customer.id, price_pence: 2000 });
  const phone = await startPhone('round', { customers: [customer], visits: [visit] });

  await sendAction(phone, [
    buildCompleteVisit(visit),
    buildRecordPayment(customer, { visit_id: visit.id, amount_pence: 1200 }),
  ]);

  expect(await readDocument(`customers/${customer.id}`)).toMatchObject({
    balance_pence: 1300,
    unpaid_charges: [{ visit_id: visit.id, amount_pence: 800 }],
  });
});

test('marks a message read', async () => {
  const message = buildMessage();
  const phone = await startPhone('round', { messages: [message] });

  await sendAction(phone, [
    {
      kind: 'markMessageRead',
      payload: { message_id: message.id, customer_id: message.customer_id },
    },
  ]);

  expect(await readDocument(`messages/${message.id}`)).toMatchObject({ read: true });
});

test('starts a job that the office edits between the read and the commit', async () => {
  const job = buildJob({ status: 'accepted' });
  const phone = await startPhone('dispatched', { jobs: [job] });
  const api = phone.services.backend.createAccountApi(phone.getState().profile);
  let officeEdit;

  await api.commitPlan(async read => {
    const serverJob = await read({ collection: 'jobs', id: job.id });
    officeEdit ??= updateDocument(`jobs/${job.id}`, { description: 'Bring a ladder' });
    await officeEdit;
    return planJobMutation(serverJob, buildStartJob(job));
  });

  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'in_progress',
    description: 'Bring a ladder',
  });
});

test('does not report a job as withdrawn when the account has lost all access', async () => {
  const job = buildJob();
  const phone = await startPhone('dispatched', { jobs: [job] });
  const { profile } = phone.getState();
  await deleteDocument(`profiles/${profile.id}`);

  const api = phone.services.backend.createAccountApi(profile);

  expect(await commitJobMutation(api, buildStartJob(job))).toMatchObject({
    code: 'permission_denied',
  });
});
