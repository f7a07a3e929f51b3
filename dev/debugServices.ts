import { DEV_SERVER_HOST } from '@env';
import { createFirebaseBackend } from '../src/api/firebaseBackend';
import { authPersistence } from '../src/native/authPersistence';
import { deviceServices } from '../src/native/deviceServices';
import type { Services } from '../src/services/services';
import type { PaymentGateway } from '../src/services/vendors';
import { LOOPBACK_HOST } from './config';
import { connectToEmulators } from './emulatorBackend';
import { createDiskMediaStore } from './fakes/diskMediaStore';
import { createPollingPushGateway } from './fakes/pollingPushGateway';

/** The services of a debug build: the real device, the Firebase emulators and fake vendors. */
export function createDebugServices(paymentGateway: PaymentGateway): Services {
  const host = DEV_SERVER_HOST || LOOPBACK_HOST;
  return {
    ...deviceServices,
    backend: createFirebaseBackend(connectToEmulators({ persistence: authPersistence, host })),
    paymentGateway,
    mediaStore: createDiskMediaStore(host),
    pushGateway: createPollingPushGateway(host),
  };
}
