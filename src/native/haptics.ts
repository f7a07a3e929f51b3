import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../services/device';

export const haptics: Haptics = {
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
  playError: () => HapticFeedback.trigger('notificationError'),
};
