import { Linking } from 'react-native';
import type { LinkOpener } from '../services/device';

export const linkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
