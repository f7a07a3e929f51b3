import { buildDialerUrl, buildDirectionsUrl, buildSmsUrl } from '../linkUrls';

test.each([
  ['07700 900412', 'tel:07700900412'],
  ['+44 (0)7700 900412', 'tel:+447700900412'],
  ['(07700) 900-412', 'tel:07700900412'],
  ['Mob: 07700 900412 / 07700 900413', 'tel:07700900412'],
])('dials %p as %s', (phone, expectedUrl) => {
  expect(buildDialerUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:07700900412&body=B%26Q%20%23%3F'],
  ['android', 'sms:07700900412?body=B%26Q%20%23%3F'],
])('keeps an SMS body as text on %s', (platform, expectedUrl) => {
  expect(buildSmsUrl(platform, '07700 900412', 'B&Q #?')).toBe(expectedUrl);
});

test('writes a longitude close to 0 without an exponent', () => {
  expect(buildDirectionsUrl('android', { lat: 51.4779, lng: 1e-7 })).toContain(
    '51.477900,0.000000',
  );
});
