import ImageEditor from '@react-native-community/image-editor';
import type { Asset } from 'react-native-image-picker';
import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PX, type PickedPhoto } from '../services/device';
import { fitPhotoSize } from '../utils/photoSize';

/**
 * The picker alone leaves a PNG as a PNG, and returns the full-size original of an iOS GIF or of a
 * picture that Android fails to resize. Rejects when `asset` is not a readable picture.
 */
export async function convertToJpeg({ uri, width = 0, height = 0 }: Asset): Promise<PickedPhoto> {
  if (!uri || width <= 0 || height <= 0) {
    throw new Error(`The picker could not decode ${uri}: its size is ${width}x${height}`);
  }

  const size = { width, height };
  const fittedSize = fitPhotoSize(size);
  const jpeg = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size,
    ...(Math.max(width, height) > PHOTO_MAX_SIDE_PX && { displaySize: fittedSize }),
    format: 'jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  // On Android, jpeg.width and jpeg.height ignore the file's EXIF orientation.
  return { uri: jpeg.uri, ...fittedSize };
}
