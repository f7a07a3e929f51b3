import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE_PX,
  type Camera,
  type PhotoPickResult,
} from '../services/device';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIDE_PX,
  maxHeight: PHOTO_MAX_SIDE_PX,
  quality: PHOTO_JPEG_QUALITY,
};

function toPickResult({ didCancel, assets }: ImagePickerResponse): PhotoPickResult {
  if (!assets) {
    return { outcome: didCancel ? 'cancelled' : 'unavailable' };
  }
  const photos = assets.flatMap(({ uri, width = 0, height = 0 }) =>
    uri && width > 0 ? [{ uri, width, height }] : [],
  );
  return { outcome: 'picked', photos, unreadableCount: assets.length - photos.length };
}

export const camera: Camera = {
  isPermissionDenied: async () => (await check(CAMERA_PERMISSION)) === RESULTS.BLOCKED,
  async takePhoto() {
    if ((await request(CAMERA_PERMISSION)) !== RESULTS.GRANTED) {
      return { outcome: 'permission_denied' };
    }
    return toPickResult(await launchCamera(PICKER_OPTIONS));
  },
  pickFromGallery: async maxCount =>
    toPickResult(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount })),
};
