import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { showToast } from '../../../utils/toast';

interface CameraPermission {
  isDenied: boolean;
  setIsDenied: (isDenied: boolean) => void;
  openSettings: () => Promise<void>;
}

/** Checks again on each return to the app, because the permission is granted outside it. */
export function useCameraPermission(): CameraPermission {
  const { camera, linkOpener } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const checkPermission = useCallback(async () => {
    setIsDenied(await camera.isPermissionDenied().catch(() => false));
  }, [camera]);

  useEffect(() => {
    checkPermission();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkPermission();
      }
    });
    return () => subscription.remove();
  }, [checkPermission]);

  function openSettings(): Promise<void> {
    return linkOpener
      .openAppSettings()
      .then(checkPermission)
      .catch(() => showToast({ variant: 'danger', title: 'Couldn’t open your phone’s settings' }));
  }

  return { isDenied, setIsDenied, openSettings };
}
