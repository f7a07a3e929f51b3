import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  variant: 'success' | 'danger' | 'primary';
  title: string;
  message?: string;
  onPress?: () => void;
}

export const TOAST_TYPE = 'card';

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility([options.title, options.message].join(' ').trim());
  Toast.show({
    type: TOAST_TYPE,
    props: options,
    visibilityTime: options.variant === 'success' ? 3000 : 6000,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function showSaveError(): void {
  showToast({
    variant: 'danger',
    title: 'That wasn’t saved',
    message: 'Your phone may be full. Free some space and try again.',
  });
}
