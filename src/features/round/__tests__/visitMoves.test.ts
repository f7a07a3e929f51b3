import { buildVisit } from '../../../../dev/data/builders';
import { buildCompleteVisit } from '../../../../dev/data/mutationBuilders';
import { startDay } from '../../../../tests/support/startDay';
import { buildVisitMoves, getMoveDateError, getMoveDates } from '../visitMoves';

const TODAY = '2027-01-12';

test('a visit of today is offered the next four days, and only future dates', () => {
  expect(getMoveDates([buildVisit({ date: TODAY })], TODAY)).toEqual({
    minimumDate: '2027-01-13',
    defaultDate: '2027-01-13',
    suggestedDates: ['2027-01-13', '2027-01-14', '2027-01-15', '2027-01-16'],
  });
});

test('an overdue visit is offered today first', () => {
  expect(getMoveDates([buildVisit({ date: '2027-01-04' })], TODAY).defaultDate).toBe('2027-01-12');
});

test('a future visit defaults to its next day and can be brought forward to today', () => {
  expect(getMoveDates([buildVisit({ date: '2027-01-20' })], TODAY)).toMatchObject({
    minimumDate: '2027-01-12',
    defaultDate: '2027-01-21',
  });
});

test.each([
  ['2027-01-11', 'That day has passed. Pick another.'],
  ['2027-01-20', 'Already on that day. Pick another.'],
  ['2027-01-12', null],
])('moving a visit of 2027-01-20 to %s gives the error %j', (date, expected) => {
  expect(getMoveDateError([buildVisit({ date: '2027-01-20' })], date, TODAY)).toBe(expected);
});

test('moves take the seq values after the highest on the target day', async () => {
  const { phone, visits } = await startDay([{}, {}, { date: '2027-01-13', seq: 7 }]);

  const moves = buildVisitMoves(phone.getState(), visits.slice(0, 2), '2027-01-13');

  expect(moves.map(move => move.payload.seq)).toEqual([8, 9]);
});

test('a visit that has been completed since it was listed is left out', async () => {
  const { phone, visits } = await startDay([{ id: 'first' }, { id: 'second' }]);
  await phone.enqueueAction([buildCompleteVisit(visits[0])]);

  const moves = buildVisitMoves(phone.getState(), visits, '2027-01-13');

  expect(moves.map(move => move.payload.visit_id)).toEqual(['second']);
});
