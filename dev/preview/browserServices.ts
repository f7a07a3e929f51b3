import { browserLocalPersistence } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { createFirebaseBackend } from '../../src/api/firebaseBackend';
import { connectivity } from '../../src/native/connectivity';
import { storage } from '../../src/native/storage';
import type { Services } from '../../src/services/services';
import type { PaymentGateway } from '../../src/services/vendors';
import { showToast } from '../../src/utils/toast';
import { connectToEmulators } from '../emulatorBackend';
import type { DevSettingsStore } from '../fakes/devSettings';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import FakeDatePicker from '../fakes/FakeDatePicker';
import FakeMapView from '../fakes/FakeMapView';
import { addOfflineSwitch } from '../fakes/offlineSwitch';
import { createPollingPushGateway } from '../fakes/pollingPushGateway';
import { createBrowserCamera } from './browserCamera';
import { browserPhotoFiles } from './browserPhotoFiles';

export const lastOpenedUrlStore = createStore<string | null>(() => null);

export function createBrowserServices(
  settings: DevSettingsStore,
  paymentGateway: PaymentGateway,
): Services {
  const services: Services = {
    backend: createFirebaseBackend(connectToEmulators({ persistence: browserLocalPersistence })),
    storage,
    connectivity,
    camera: createBrowserCamera(settings),
    photoFiles: browserPhotoFiles,
    haptics: { playSuccess() {}, playError() {} },
    linkOpener: {
      async openUrl(url) {
        lastOpenedUrlStore.setState(url);
        showToast({
          variant: 'primary',
          title: 'A phone would open',
          message: decodeURIComponent(url),
        });
      },
      openAppSettings: async () => settings.setState({ isCameraDenied: false }),
    },
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    paymentGateway,
    mediaStore: createDiskMediaStore(),
    pushGateway: createPollingPushGateway(),
  };
  return addOfflineSwitch(services, settings);
}
