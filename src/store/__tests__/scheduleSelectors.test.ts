import { buildVisit } from '../../../dev/data/builders';
import { selectDayTotals, selectDayVisits } from '../scheduleSelectors';

const visits = [
  buildVisit({ id: 'second', date: '2027-01-12', seq: 2 }),
  buildVisit({ id: 'other-day', date: '2027-01-13' }),
  buildVisit({ id: 'first', date: '2027-01-12', seq: 1 }),
];
const state = {
  documents: { visits: new Map(visits.map(visit => [visit.id, visit])) },
  records: { visitDrafts: new Map() },
};

test('selects the visits of one date in round order', () => {
  expect(selectDayVisits(state, '2027-01-12').map(visit => visit.id)).toEqual(['first', 'second']);
});

test('a date without visits has zero totals', () => {
  expect(selectDayTotals(state, '2027-01-14')).toEqual({ visitCount: 0, valuePence: 0 });
});

test('keeps the result for one date while another date is selected', () => {
  const firstResult = selectDayVisits(state, '2027-01-12');

  selectDayVisits(state, '2027-01-13');

  expect(selectDayVisits({ ...state }, '2027-01-12')).toBe(firstResult);
});
