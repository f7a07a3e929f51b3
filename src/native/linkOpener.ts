import { Linking } from 'react-native';
import type { LinkOpener } from '../services/device';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the worker cancels its confirmation of a call.
      const wasCallCancelled = url.startsWith('tel:') && (await Linking.canOpenURL(url));
      if (!wasCallCancelled) {
        throw error;
      }
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
