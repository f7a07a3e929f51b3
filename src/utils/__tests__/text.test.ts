import { getInitials } from '../text';

test.each([
  ['Helen Marsh', 'HM'],
  ['  the corner café ', 'TC'],
  ['Zoë', 'Z'],
  ['🏠 Flat', '🏠F'],
  ['', ''],
])('abbreviates %p to %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
