import type { DeviceServices } from '../services/services';
import { camera } from './camera';
import { connectivity } from './connectivity';
import DatePicker from './DatePicker';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { photoFiles } from './photoFiles';
import { storage } from './storage';

export const deviceServices: DeviceServices = {
  storage,
  connectivity,
  camera,
  photoFiles,
  haptics,
  linkOpener,
  DatePicker,
  MapView: null,
};
