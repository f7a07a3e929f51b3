import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '../../src/services/device';

const store = createStore('dayround-photo-files', 'files');

/** Keeps photo files in IndexedDB, where a phone uses its documents directory. */
export const browserPhotoFiles: PhotoFiles = {
  async savePhoto(uid, photoId, sourceUri) {
    const source = await fetch(sourceUri);
    await set([uid, photoId], await source.blob(), store);
  },
  async getPhotoUri(uid, photoId) {
    const blob = await get<Blob>([uid, photoId], store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listPhotoIds(uid) {
    const fileKeys = await keys<[string, string]>(store);
    return fileKeys.filter(([ownerId]) => ownerId === uid).map(([, photoId]) => photoId);
  },
  deletePhoto: (uid, photoId) => del([uid, photoId], store),
};
