import { GOOGLE_MAPS_API_KEY } from '@env';
import { Platform } from 'react-native';
import type { DeviceServices } from '../services/services';
import AndroidDatePicker from './AndroidDatePicker';
import { createCamera } from './camera';
import { connectivity } from './connectivity';
import GoogleMapView from './GoogleMapView';
import { haptics } from './haptics';
import IosDatePicker from './IosDatePicker';
import { linkOpener } from './linkOpener';
import { photoFiles } from './photoFiles';
import { storage } from './storage';

export const deviceServices: DeviceServices = {
  storage,
  connectivity,
  camera: createCamera(),
  photoFiles,
  haptics,
  linkOpener,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  MapView: GOOGLE_MAPS_API_KEY ? GoogleMapView : null,
};
