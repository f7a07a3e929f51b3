import { PHOTO_MAX_SIDE_PX } from '../services/device';

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a size down until its longest side is PHOTO_MAX_SIDE_PX. Never enlarges. */
export function fitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(PHOTO_MAX_SIDE_PX / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}
