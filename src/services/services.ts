import type { ComponentType } from 'react';
import type { Backend } from './backend';
import type {
  Camera,
  Connectivity,
  DatePickerProps,
  Haptics,
  KeyValueStorage,
  LinkOpener,
  MapViewProps,
  PhotoFiles,
} from './device';
import type { MediaStore, PaymentGateway, PushGateway } from './vendors';

export interface DeviceServices {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  camera: Camera;
  photoFiles: PhotoFiles;
  haptics: Haptics;
  linkOpener: LinkOpener;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}

/** Each is null when the build has no vendor for it. */
export interface VendorServices {
  paymentGateway: PaymentGateway | null;
  mediaStore: MediaStore | null;
  pushGateway: PushGateway | null;
}

/** Everything outside the JavaScript runtime. An entry point builds it and passes it to App. */
export interface Services extends DeviceServices, VendorServices {
  backend: Backend;
}
