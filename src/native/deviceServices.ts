import { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } from '@env';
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

const isIos = Platform.OS === 'ios';
const mapsApiKey = isIos ? GOOGLE_MAPS_IOS_KEY : GOOGLE_MAPS_ANDROID_KEY;

export const deviceServices: DeviceServices = {
  storage,
  connectivity,
  camera: createCamera(),
  photoFiles,
  haptics,
  linkOpener,
  DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  MapView: mapsApiKey ? GoogleMapView : null,
};
