import { buildCustomer } from '../../../../dev/data/builders';
import { filterByCustomer } from '../customerSearch';

const ROWS = [
  { name: 'Siobhán O’Neill', address: '19 Shaftesbury Avenue' },
  { name: 'Zoë Lambert', address: "2 St. Mary's Road" },
  { name: 'Łukasz Nowak-Bell', address: '8 Park Road' },
].map(fields => ({ customer: buildCustomer(fields) }));

function findNames(query) {
  return filterByCustomer(ROWS, query).map(row => row.customer.name);
}

test.each([
  ['LAMB', 'Zoë Lambert'],
  ['zoe', 'Zoë Lambert'],
  ['Zoe\u0308', 'Zoë Lambert'],
  ['st marys', 'Zoë Lambert'],
  ['siobhan', 'Siobhán O’Neill'],
  ["o'neill", 'Siobhán O’Neill'],
  ['oneill', 'Siobhán O’Neill'],
  ['  19 \u00a0 shaftesbury ', 'Siobhán O’Neill'],
  ['O’Neill, Siobhán', 'Siobhán O’Neill'],
  ['lukasz', 'Łukasz Nowak-Bell'],
  ['nowak bell', 'Łukasz Nowak-Bell'],
  ['bell road', 'Łukasz Nowak-Bell'],
])('%j finds %s', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test.each(['', '   '])('the blank query %j keeps every row', query => {
  expect(findNames(query)).toHaveLength(3);
});

test('treats regular expression syntax as text', () => {
  expect(findNames('(.*')).toEqual([]);
});

test('reads a customer’s name once across queries', () => {
  const getName = jest.fn(() => 'Joan Hartley');
  const rows = [{ customer: Object.defineProperty(buildCustomer(), 'name', { get: getName }) }];

  ['j', 'jo', 'joa'].forEach(query => filterByCustomer(rows, query));

  expect(getName).toHaveBeenCalledTimes(1);
});
