import { requireSetting } from '../requireSetting';

test('returns a value that is set', () => {
  expect(requireSetting('FIREBASE_PROJECT_ID', 'acme')).toBe('acme');
});

test.each([undefined, ''])('names the setting when its value is %p', value => {
  expect(() => requireSetting('FIREBASE_PROJECT_ID', value)).toThrow(
    'FIREBASE_PROJECT_ID is not set',
  );
});
