import { Image } from 'react-native';
import type { Photo } from '../../domain/documents';
import type { MediaStore } from '../../services/vendors';

// The image cache is keyed by URL, but a MediaStore may need the network to produce a URL and may
// produce a different one each time. Reusing the URL is what makes a cached photo show offline.
const urlByPhotoId = new Map<string, string>();

export async function getPhotoUrl(
  mediaStore: MediaStore,
  photoId: string,
  storageKey: string,
): Promise<string> {
  const url = urlByPhotoId.get(photoId) ?? (await mediaStore.getUrl(storageKey));
  urlByPhotoId.set(photoId, url);
  return url;
}

/** Call when the photo's URL did not load, because it may have expired. */
export function evictPhotoUrl(photoId: string): void {
  urlByPhotoId.delete(photoId);
}

/** Downloads `photo` into the image cache once. After a failure, the next call tries again. */
export async function prefetchPhoto(mediaStore: MediaStore, photo: Photo): Promise<void> {
  if (urlByPhotoId.has(photo.id)) {
    return;
  }
  try {
    await Image.prefetch(await getPhotoUrl(mediaStore, photo.id, photo.storage_key));
  } catch {
    evictPhotoUrl(photo.id);
  }
}
