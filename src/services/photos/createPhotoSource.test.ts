import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createPhotoSource } from './createPhotoSource';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const jpegBytes = Uint8Array.of(255, 216);
const cacheFiles = { consumeFile: jest.fn(async () => jpegBytes), deleteFile: jest.fn() };
const photoSource = createPhotoSource(cacheFiles);
const photo = { uri: 'file:///cache/1.jpg', width: 4000, height: 3000 };
const encodeOptions = { maxEdgePixels: 2000, quality: 0.7 };

/** Stubs the manipulator with an image of the given decoded size. Returns its native objects. */
function stubDecodedImage(width, height) {
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async () => ({ uri: 'file:///cache/encoded.jpg', ...size });
      nativeObjects.push({ ...size, saveAsync, release: jest.fn() });
      return nativeObjects.at(-1);
    },
  };
  const nativeObjects = [context];
  ImageManipulator.manipulate.mockReturnValue(context);
  return nativeObjects;
}

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ ...photo, type: 'image' }] });

    expect(await photoSource.takePhoto()).toEqual({ kind: 'taken', photo });
  });

  test('reports a dismissed camera', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoSource.takePhoto()).toEqual({ kind: 'cancelled' });
  });

  test('reports a denied camera permission without launching the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoSource.takePhoto()).toEqual({ kind: 'permissionDenied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports the storage permission that Android 9 asks for as denied', async () => {
    launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );

    expect(await photoSource.takePhoto()).toEqual({ kind: 'permissionDenied' });
  });
});

describe('pickPhotos', () => {
  test('returns no photos when the picker is dismissed', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoSource.pickPhotos(10)).toEqual([]);
  });

  test('deletes the photos beyond maxCount', async () => {
    const extraPhoto = { ...photo, uri: 'file:///cache/2.jpg' };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [photo, extraPhoto] });

    expect(await photoSource.pickPhotos(1)).toEqual([photo]);
    expect(cacheFiles.deleteFile.mock.calls).toEqual([[extraPhoto.uri]]);
  });
});

describe('encodePhoto', () => {
  test.each([
    { name: 'landscape', decodedSize: [4000, 3000], width: 2000, height: 1500 },
    { name: 'EXIF-rotated', decodedSize: [3000, 4000], width: 1500, height: 2000 },
    { name: 'small', decodedSize: [800, 600], width: 800, height: 600 },
  ])('encodes a $name photo at $width by $height', async ({ decodedSize, width, height }) => {
    stubDecodedImage(...decodedSize);

    expect(await photoSource.encodePhoto(photo, encodeOptions)).toEqual({
      jpegBytes,
      width,
      height,
    });
    expect(cacheFiles.consumeFile).toHaveBeenCalledWith('file:///cache/encoded.jpg');
  });

  test('releases the context and both bitmaps', async () => {
    const nativeObjects = stubDecodedImage(4000, 3000);

    await photoSource.encodePhoto(photo, encodeOptions);

    expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});
