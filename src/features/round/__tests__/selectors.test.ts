import { buildMessage } from '../../../../dev/data/builders';
import { flushMicrotasks } from '../../../../dev/harness/FakePhone';
import { startDay } from '../../../../tests/support/startDay';
import { selectRoundToday, selectRunMode } from '../selectors';

const TODAY = '2027-01-12';

test('the overdue visits are the scheduled ones of earlier days, oldest first', async () => {
  const { phone } = await startDay([
    { id: 'yesterday', date: '2027-01-11' },
    { id: 'november', date: '2026-11-02' },
    { id: 'skipped', date: '2027-01-11', status: 'skipped' },
    { id: 'today' },
  ]);

  const { overdueVisits } = selectRoundToday(phone.getState(), TODAY);

  expect(overdueVisits.map(visit => visit.id)).toEqual(['november', 'yesterday']);
});

test('the next work day skips a day whose visits have all moved', async () => {
  const { phone } = await startDay([
    { date: '2027-01-18' },
    { date: '2027-01-13', status: 'moved' },
  ]);

  expect(selectRoundToday(phone.getState(), TODAY).nextWorkDay).toEqual({
    date: '2027-01-18',
    visitCount: 1,
    valuePence: 2000,
  });
});

test('a day with only a moved visit has not started', async () => {
  const { phone } = await startDay([{ status: 'moved' }, {}]);

  expect(selectRoundToday(phone.getState(), TODAY).isStarted).toBe(false);
});

test('Run mode has the messages of its customer from the last three days', async () => {
  const { phone, visits, customers } = await startDay(2);
  for (const [body, customer, time] of [
    ['three days old', customers[0], '2027-01-09T08:00Z'],
    ['four days old', customers[0], '2027-01-08T23:00Z'],
    ['another customer', customers[1], '2027-01-12T08:00Z'],
  ]) {
    const fields = { body, customer_id: customer.id, received_at: Date.parse(time) };
    phone.server.putDocument('messages', buildMessage(fields));
  }
  await flushMicrotasks();

  const { messages } = selectRunMode(phone.getState(), TODAY, visits[0].id);

  expect(messages.map(message => message.body)).toEqual(['three days old']);
});
