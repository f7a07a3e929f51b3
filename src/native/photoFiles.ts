import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../services/device';

const FILE_EXTENSION = '.jpg';

function getDirectoryPath(uid: string): string {
  return `${DocumentDirectoryPath}/photos/${uid}`;
}

function getFilePath(uid: string, photoId: string): string {
  return `${getDirectoryPath(uid)}/${photoId}${FILE_EXTENSION}`;
}

export const photoFiles: PhotoFiles = {
  async savePhoto(uid, photoId, sourceUri) {
    await mkdir(getDirectoryPath(uid));
    await moveFile(sourceUri, getFilePath(uid, photoId));
  },
  async getPhotoUri(uid, photoId) {
    const filePath = getFilePath(uid, photoId);
    return (await exists(filePath)) ? `file://${filePath}` : null;
  },
  async listPhotoIds(uid) {
    const directoryPath = getDirectoryPath(uid);
    const fileNames = (await exists(directoryPath)) ? await readdir(directoryPath) : [];
    return fileNames
      .filter(fileName => fileName.endsWith(FILE_EXTENSION))
      .map(fileName => fileName.slice(0, -FILE_EXTENSION.length));
  },
  async deletePhoto(uid, photoId) {
    const filePath = getFilePath(uid, photoId);
    try {
      await unlink(filePath);
    } catch (error) {
      if (await exists(filePath)) {
        throw error;
      }
    }
  },
};
