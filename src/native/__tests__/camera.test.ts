import ImageEditor from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { createCamera } from '../camera';

jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function buildAsset(overrides) {
  return { uri: 'file:///cache/a.png', width: 800, height: 600, ...overrides };
}

function pickAssets(assets, maxCount = 10) {
  launchImageLibrary.mockResolvedValue({ assets });
  return createCamera().pickFromGallery(maxCount);
}

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [buildAsset()] });
  ImageEditor.cropImage.mockImplementation(async uri => ({ uri: uri.replace('.png', '.jpg') }));
});

describe('permission', () => {
  test.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('on %s, requests %s', async (platform, permission) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

    await createCamera().takePhoto();
    replacedPlatform.restore();

    expect(request).toHaveBeenCalledWith(permission);
  });

  test.each(['denied', 'blocked'])(
    'keeps the camera closed when the request is %s',
    async status => {
      request.mockResolvedValue(status);

      expect(await createCamera().takePhoto()).toEqual({ outcome: 'permission_denied' });
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['denied', false],
    ['granted', false],
    ['unavailable', false],
    ['blocked', true],
  ])('before any request, status %s gives isPermissionDenied %s', async (status, expected) => {
    check.mockResolvedValue(status);

    expect(await createCamera().isPermissionDenied()).toBe(expected);
  });

  test.each([
    ['denied', true],
    ['granted', false],
  ])('after a refusal, status %s gives isPermissionDenied %s', async (status, expected) => {
    const camera = createCamera();
    request.mockResolvedValue('blocked');
    await camera.takePhoto();
    check.mockResolvedValue(status);

    expect(await camera.isPermissionDenied()).toBe(expected);
  });

  test('is not requested for the gallery', async () => {
    await pickAssets([buildAsset()]);

    expect(request).not.toHaveBeenCalled();
  });
});

describe('takePhoto', () => {
  test('returns the converted photo', async () => {
    expect(await createCamera().takePhoto()).toEqual({
      outcome: 'picked',
      photos: [{ uri: 'file:///cache/a.jpg', width: 800, height: 600 }],
      unreadableCount: 0,
      excessCount: 0,
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permission_denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
  ])('reports the picker response %j as %s', async (response, outcome) => {
    launchCamera.mockResolvedValue(response);

    expect(await createCamera().takePhoto()).toEqual({ outcome });
  });
});

describe('pickFromGallery', () => {
  test('limits the selection to maxCount', async () => {
    await pickAssets([buildAsset()], 3);

    expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 3 }));
  });

  test('counts the pictures beyond maxCount when the picker ignores the limit', async () => {
    const result = await pickAssets([buildAsset(), buildAsset(), buildAsset()], 2);

    expect(result).toMatchObject({ photos: [{}, {}], excessCount: 1 });
  });

  test('encodes a small PNG as a JPEG of quality 0.7 without enlarging it', async () => {
    await pickAssets([buildAsset()]);

    expect(ImageEditor.cropImage).toHaveBeenCalledWith('file:///cache/a.png', {
      offset: { x: 0, y: 0 },
      size: { width: 800, height: 600 },
      format: 'jpeg',
      quality: 0.7,
    });
  });

  test.each([
    [
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 1170, height: 2532 },
      { width: 739, height: 1600 },
    ],
    [
      { width: 1601, height: 1601 },
      { width: 1600, height: 1600 },
    ],
    [
      { width: 9000, height: 2 },
      { width: 1600, height: 1 },
    ],
  ])('scales a picture that the picker left at %j to %j', async (size, expectedSize) => {
    const { photos } = await pickAssets([buildAsset(size)]);

    expect(ImageEditor.cropImage.mock.lastCall[1].displaySize).toEqual(expectedSize);
    expect(photos).toMatchObject([expectedSize]);
  });

  test('reports the upright size when Android’s editor reports the stored size', async () => {
    ImageEditor.cropImage.mockResolvedValue({ uri: 'file:///a.jpg', width: 1600, height: 1200 });

    const { photos } = await pickAssets([buildAsset({ width: 1200, height: 1600 })]);

    expect(photos).toMatchObject([{ width: 1200, height: 1600 }]);
  });

  test.each([
    ['iOS', 0],
    ['Android', -1],
  ])(
    'counts a picture that the %s picker could not decode, and keeps the rest',
    async (_, side) => {
      const result = await pickAssets([buildAsset({ width: side, height: side }), buildAsset()]);

      expect(result).toMatchObject({ photos: [{ width: 800 }], unreadableCount: 1 });
    },
  );

  test('counts a picture that the editor rejects, and keeps the rest', async () => {
    ImageEditor.cropImage.mockRejectedValueOnce(new Error('Image format not supported'));

    const result = await pickAssets([buildAsset(), buildAsset({ uri: 'file:///cache/b.png' })]);

    expect(result).toMatchObject({ photos: [{ uri: 'file:///cache/b.jpg' }], unreadableCount: 1 });
  });
});
