import { unlink } from '@dr.pogodin/react-native-fs';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { photoFiles } from '../photoFiles';

let mockDocumentDirectory;

// Node's file system rejects in the cases that the library documents: a missing file or directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    get DocumentDirectoryPath() {
      return mockDocumentDirectory;
    },
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    moveFile: (from, into) => fs.promises.rename(from.replace('file://', ''), into),
    readdir: fs.promises.readdir,
    unlink: jest.fn(fs.promises.unlink),
  };
});

async function savePhoto(uid, photoId) {
  const sourcePath = `${mockDocumentDirectory}/source.jpg`;
  writeFileSync(sourcePath, 'jpeg');
  await photoFiles.savePhoto(uid, photoId, `file://${sourcePath}`);
  return sourcePath;
}

beforeEach(() => {
  mockDocumentDirectory = mkdtempSync(`${tmpdir()}/dayround-documents-`);
});

afterEach(() => rmSync(mockDocumentDirectory, { recursive: true }));

test('keeps a saved photo in the documents directory', async () => {
  await savePhoto('ann', 'photo-1');

  expect(await photoFiles.getPhotoUri('ann', 'photo-1')).toBe(
    `file://${mockDocumentDirectory}/photos/ann/photo-1.jpg`,
  );
});

test('removes the temporary file of a saved photo', async () => {
  const sourcePath = await savePhoto('ann', 'photo-1');

  expect(existsSync(sourcePath)).toBe(false);
});

test('rejects a save when the temporary file is missing', async () => {
  const sourceUri = `file://${mockDocumentDirectory}/missing.jpg`;

  await expect(photoFiles.savePhoto('ann', 'photo-1', sourceUri)).rejects.toThrow('ENOENT');
});

test('has no URI for a missing photo', async () => {
  expect(await photoFiles.getPhotoUri('ann', 'photo-1')).toBeNull();
});

test('lists only the photos of the given account', async () => {
  await savePhoto('ann', 'photo-1');
  await savePhoto('bob', 'photo-2');

  expect(await photoFiles.listPhotoIds('ann')).toEqual(['photo-1']);
});

test('lists nothing for an account that has saved no photo', async () => {
  expect(await photoFiles.listPhotoIds('ann')).toEqual([]);
});

test('deletes a photo', async () => {
  await savePhoto('ann', 'photo-1');

  await photoFiles.deletePhoto('ann', 'photo-1');

  expect(await photoFiles.listPhotoIds('ann')).toEqual([]);
});

test('succeeds in deleting a missing photo', async () => {
  await expect(photoFiles.deletePhoto('ann', 'photo-1')).resolves.toBeUndefined();
});

test('rejects a deletion that leaves the file', async () => {
  await savePhoto('ann', 'photo-1');
  unlink.mockRejectedValueOnce(new Error('EACCES'));

  await expect(photoFiles.deletePhoto('ann', 'photo-1')).rejects.toThrow('EACCES');
});
