import { buildCustomer } from '../../../dev/data/builders';
import { getLastAddressLine, getShortAddress } from '../customers';

test.each([
  ['14 Old Park Road, Roundhay, LS8 1JT', '14 Old Park Road'],
  ['14a Old Park Road\nLeeds', '14a Old Park Road'],
  ['14, Old Park Road, Leeds', '14, Old Park Road'],
  ['Flat 2, 14 Old Park Road, Leeds', 'Flat 2, 14 Old Park Road'],
  ['Rose Cottage, Mill Lane, Shadwell', 'Rose Cottage, Mill Lane'],
  ['The Old Vicarage', 'The Old Vicarage'],
  [' , ', 'No address'],
])('the short form of %j is %j', (address, expected) => {
  expect(getShortAddress(buildCustomer({ address }))).toBe(expected);
});

test.each([
  ['14 Old Park Road, Roundhay, LS8 1JT', 'LS8 1JT'],
  ['14 Old Park Road', null],
  ['Flat 2, 14 Old Park Road', null],
])('the last line of %j is %j', (address, expected) => {
  expect(getLastAddressLine(buildCustomer({ address }))).toBe(expected);
});
