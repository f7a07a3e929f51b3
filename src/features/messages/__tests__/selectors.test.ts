import { buildMessage, buildVisit } from '../../../../dev/data/builders';
import { otherCustomer, startRoundPhone } from '../../../sync/__tests__/fixtures';
import { formatDayHeading } from '../messageText';
import { selectMessageDetail, selectMessageList } from '../selectors';

const message = buildMessage();

async function loadState(documents) {
  return (await startRoundPhone({ documents })).getState();
}

async function getVisitNumber(visits) {
  const state = await loadState({ messages: [message], visits });
  return selectMessageDetail(state, message.id).todayVisit?.visitNumber;
}

test('groups messages by local day, newest first', async () => {
  const state = await loadState({
    messages: [
      buildMessage({ id: 'before-midnight', received_at: Date.parse('2026-07-01T23:59+01:00') }),
      buildMessage({ id: 'morning', received_at: Date.parse('2026-07-02T08:00+01:00') }),
      buildMessage({ id: 'midnight', received_at: Date.parse('2026-07-02T00:00+01:00') }),
    ],
  });

  expect(selectMessageList(state).map(item => item.date ?? item.row.message.id)).toEqual([
    '2026-07-02',
    'morning',
    'midnight',
    '2026-07-01',
    'before-midnight',
  ]);
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-08', 'Fri 8 Jan'],
  ['2026-01-08', 'Thu 8 Jan 2026'],
])('formats the heading of %s as %p', (date, expectedHeading) => {
  expect(formatDayHeading(date, '2027-01-12')).toBe(expectedHeading);
});

test('numbers a visit by its position in the day, not by its seq', async () => {
  const visits = [buildVisit({ seq: 30 }), buildVisit({ customer_id: otherCustomer.id, seq: 10 })];

  expect(await getVisitNumber(visits)).toBe(2);
});

test('prefers the scheduled one of a customer’s two visits', async () => {
  expect(await getVisitNumber([buildVisit({ status: 'done' }), buildVisit({ seq: 2 })])).toBe(2);
});

test('ignores a visit that was moved off today', async () => {
  expect(await getVisitNumber([buildVisit({ status: 'moved' })])).toBeUndefined();
});

test('lists only the same customer’s other messages', async () => {
  const state = await loadState({
    messages: [
      message,
      buildMessage({ id: 'same-customer' }),
      buildMessage({ customer_id: otherCustomer.id }),
    ],
  });

  expect(selectMessageDetail(state, message.id).otherMessages).toMatchObject([
    { id: 'same-customer' },
  ]);
});
