import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Coordinates } from '../services/device';
import { useServices } from '../services/ServicesContext';
import { buildDialerUrl, buildDirectionsUrl, buildSmsUrl } from '../utils/linkUrls';
import { showToast } from '../utils/toast';

interface ExternalApps {
  openDirections(destination: Coordinates): Promise<void>;
  openDialer(phone: string): Promise<void>;
  openSms(phone: string, body?: string): Promise<void>;
}

/** Opens the phone's own maps, phone and SMS apps, and says so when one cannot be opened. */
export function useExternalApps(): ExternalApps {
  const { linkOpener } = useServices();

  return useMemo(() => {
    function openUrl(url: string, appName: string): Promise<void> {
      return linkOpener
        .openUrl(url)
        .catch(() => showToast({ variant: 'danger', title: `Couldn’t open your ${appName} app` }));
    }
    return {
      openDirections: destination => openUrl(buildDirectionsUrl(Platform.OS, destination), 'maps'),
      openDialer: phone => openUrl(buildDialerUrl(phone), 'phone'),
      openSms: (phone, body) => openUrl(buildSmsUrl(Platform.OS, phone, body), 'messages'),
    };
  }, [linkOpener]);
}
