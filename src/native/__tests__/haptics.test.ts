import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playSuccess', 'notificationSuccess'],
  ['playError', 'notificationError'],
])('%s triggers %s', (method, feedbackType) => {
  haptics[method]();

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(feedbackType);
});
