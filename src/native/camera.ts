import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_MAX_SIDE_PX, type Camera, type PhotoPickResult } from '../services/device';
import { convertToJpeg } from './jpegConversion';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIDE_PX,
  maxHeight: PHOTO_MAX_SIDE_PX,
  // Below 1 the picker also re-encodes a small picture, which removes its EXIF location.
  quality: 0.9,
};

async function toPickResult(
  { didCancel, errorCode, assets }: ImagePickerResponse,
  maxCount: number,
): Promise<PhotoPickResult> {
  if (didCancel) {
    return { outcome: 'cancelled' };
  }
  if (!assets) {
    return { outcome: errorCode === 'permission' ? 'permission_denied' : 'unavailable' };
  }

  // Android's fallback document picker ignores selectionLimit.
  const results = await Promise.allSettled(assets.slice(0, maxCount).map(convertToJpeg));
  const photos = results.filter(result => result.status === 'fulfilled').map(({ value }) => value);
  return {
    outcome: 'picked',
    photos,
    unreadableCount: results.length - photos.length,
    excessCount: assets.length - results.length,
  };
}

export function createCamera(): Camera {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  // On Android, `check` reports DENIED both before the first request and after a refusal.
  let wasRequestRefused = false;

  return {
    async isPermissionDenied() {
      const status = await check(permission);
      return status === RESULTS.BLOCKED || (status === RESULTS.DENIED && wasRequestRefused);
    },
    async takePhoto() {
      // Without the permission, iOS opens a black camera and reports no error.
      const status = await request(permission);
      wasRequestRefused = status === RESULTS.DENIED || status === RESULTS.BLOCKED;
      if (wasRequestRefused) {
        return { outcome: 'permission_denied' };
      }
      const response = await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
      return toPickResult(response, 1);
    },
    async pickFromGallery(maxCount) {
      const response = await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
      return toPickResult(response, maxCount);
    },
  };
}
