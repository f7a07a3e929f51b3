import type {
  Camera,
  KeyValueStorage,
  PhotoFiles,
  PhotoPickResult,
} from '../../src/services/device';
import type { MediaStore } from '../../src/services/vendors';
import { SAMPLE_PHOTO_URIS, SAMPLE_PHOTOS, toSvgDataUri } from '../data/samplePhotos';
import { pickCyclic } from '../data/sampleValues';
import type { DevSettingsStore } from './devSettings';

export class MemoryStorage implements KeyValueStorage {
  /** Makes every write fail, as on a full phone. */
  isFull = false;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.values.delete(key));
  }

  private assertWritable(): void {
    if (this.isFull) {
      throw new Error('The write failed because isFull is true');
    }
  }
}

export function createMemoryPhotoFiles(): PhotoFiles {
  const uriByPath = new Map<string, string>();
  return {
    async savePhoto(uid, photoId, sourceUri) {
      uriByPath.set(`${uid}/${photoId}`, sourceUri);
    },
    getPhotoUri: async (uid, photoId) => uriByPath.get(`${uid}/${photoId}`) ?? null,
    listPhotoIds: async uid =>
      [...uriByPath.keys()]
        .filter(path => path.startsWith(`${uid}/`))
        .map(path => path.slice(uid.length + 1)),
    async deletePhoto(uid, photoId) {
      uriByPath.delete(`${uid}/${photoId}`);
    },
  };
}

export interface MemoryMediaStore extends MediaStore {
  uriByKey: Map<string, string>;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const uriByKey = new Map<string, string>();
  return {
    uriByKey,
    async upload(localUri, key) {
      uriByKey.set(key, localUri);
      return key;
    },
    async remove(key) {
      uriByKey.delete(key);
    },
    async getUrl(storageKey) {
      const sample = SAMPLE_PHOTOS[storageKey];
      const url = sample ? toSvgDataUri(sample) : uriByKey.get(storageKey);
      if (!url) {
        throw new Error(`No file has storageKey ${storageKey}`);
      }
      return url;
    },
  };
}

/** Returns the sample photos in turn: one from the camera, up to two from the gallery. */
export function createSampleCamera(settings: DevSettingsStore): Camera {
  let nextIndex = 0;

  function pickSamples(count: number): PhotoPickResult {
    const photos = Array.from({ length: count }, () => ({
      uri: pickCyclic(SAMPLE_PHOTO_URIS, nextIndex++),
      width: 1600,
      height: 1600,
    }));
    return { outcome: 'picked', photos, unreadableCount: 0, excessCount: 0 };
  }

  return {
    isPermissionDenied: async () => settings.getState().isCameraDenied,
    takePhoto: async () =>
      settings.getState().isCameraDenied ? { outcome: 'permission_denied' } : pickSamples(1),
    pickFromGallery: async maxCount => pickSamples(Math.min(maxCount, 2)),
  };
}
