import {
  PHOTO_JPEG_QUALITY,
  type Camera,
  type PhotoPickResult,
  type PickedPhoto,
} from '../../src/services/device';
import { fitPhotoSize } from '../../src/utils/photoSize';
import { SAMPLE_PHOTO_URIS } from '../data/samplePhotos';
import { pickCyclic } from '../data/sampleValues';
import type { DevSettingsStore } from '../fakes/devSettings';

async function convertToJpeg(sourceUri: string): Promise<PickedPhoto> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();

  const { width, height } = fitPhotoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

async function convertPhotos(sourceUris: string[], maxCount: number): Promise<PhotoPickResult> {
  const results = await Promise.allSettled(sourceUris.slice(0, maxCount).map(convertToJpeg));
  const photos = results.filter(result => result.status === 'fulfilled').map(({ value }) => value);
  return {
    outcome: 'picked',
    photos,
    unreadableCount: results.length - photos.length,
    excessCount: sourceUris.length - results.length,
  };
}

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The camera returns a sample picture, and the gallery is the browser's file chooser. */
export function createBrowserCamera(settings: DevSettingsStore): Camera {
  let nextSampleIndex = 0;
  return {
    isPermissionDenied: async () => settings.getState().isCameraDenied,
    async takePhoto() {
      if (settings.getState().isCameraDenied) {
        return { outcome: 'permission_denied' };
      }
      return convertPhotos([pickCyclic(SAMPLE_PHOTO_URIS, nextSampleIndex++)], 1);
    },
    async pickFromGallery(maxCount) {
      const files = await chooseFiles();
      if (files.length === 0) {
        return { outcome: 'cancelled' };
      }
      return convertPhotos(
        files.map(file => URL.createObjectURL(file)),
        maxCount,
      );
    },
  };
}
