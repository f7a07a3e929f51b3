import { getExcerpt, getInitials, joinWithAnd } from '../text';

test.each([
  ['Helen Marsh', 'HM'],
  ['  the corner café ', 'TC'],
  ['Zoë', 'Z'],
  ['🏠 Flat', '🏠F'],
  ['', ''],
])('abbreviates %p to %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins %p as %p', (parts, expectedText) => {
  expect(joinWithAnd(parts)).toBe(expectedText);
});

test('puts an excerpt on one line', () => {
  expect(getExcerpt(' Hello,\n\nthe gate is open ')).toBe('Hello, the gate is open');
});

test('cuts an excerpt after 120 code points', () => {
  expect(getExcerpt(`a${'👍'.repeat(120)}`)).toBe(`a${'👍'.repeat(119)}…`);
});
