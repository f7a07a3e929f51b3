import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect } from 'react';
import { hideToast, showToast, type ToastOptions } from '../utils/toast';

type ShowNavigationToast = (options: Omit<ToastOptions, 'onPress'>, navigate: () => void) => void;

/**
 * Shows a toast that opens a screen. Unmounting hides the toast, so that it neither names a
 * customer nor opens a screen after sign-out.
 */
export function useNavigationToast(): ShowNavigationToast {
  const { dismissAll } = useBottomSheetModal();

  useEffect(() => hideToast, []);

  return useCallback<ShowNavigationToast>(
    (options, navigate) =>
      showToast({
        ...options,
        onPress() {
          // A sheet is drawn above the navigator, and would cover the new screen.
          dismissAll();
          navigate();
        },
      }),
    [dismissAll],
  );
}
