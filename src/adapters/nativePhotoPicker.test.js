import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///picked.heic', width: 4032, height: 3024 }],
};

/** A saved file's URI names its encoding. Returns the set of native objects not yet released. */
function mockManipulator({ width = 4032, height = 3024, fileSizes = [500_000] } = {}) {
  const liveObjects = new Set();
  function createNativeObject(members) {
    const nativeObject = { ...members, release: () => liveObjects.delete(nativeObject) };
    liveObjects.add(nativeObject);
    return nativeObject;
  }
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width, height };
    const saveAsync = async ({ format, compress }) => ({
      uri: `${size.width}x${size.height}@${compress}.${format}`,
    });
    return createNativeObject({
      resize(newSize) {
        size = newSize;
        return this;
      },
      renderAsync: async () => createNativeObject({ ...size, saveAsync }),
    });
  });
  File.mockImplementation((uri) => ({ uri, size: fileSizes.shift() }));
  return liveObjects;
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  mockManipulator();
});

test.each([
  ['scales a landscape photo to 2048 px wide', {}, '2048x1536@0.8.jpeg'],
  [
    'scales a photo with EXIF rotation by its upright size',
    { width: 3024, height: 4032 },
    '1536x2048@0.8.jpeg',
  ],
  ['does not enlarge a small photo', { width: 640, height: 480 }, '640x480@0.8.jpeg'],
  [
    'recompresses a noisy photo until it is under 2 MB',
    { fileSizes: [3e6, 2e6, 1_999_999] },
    '2048x1536@0.4.jpeg',
  ],
  ['shrinks a photo that compression cannot fit', { fileSizes: [5e6, 4e6, 3e6, 1e6] }, '1536x1152@0.4.jpeg'],
])('%s', async (_name, image, expectedUri) => {
  mockManipulator(image);
  expect(await nativePhotoPicker.pickPhoto('camera')).toBe(expectedUri);
});

test('releases every decoded image', async () => {
  const liveObjects = mockManipulator({ fileSizes: [3e6, 1e6] });
  await nativePhotoPicker.pickPhoto('camera');
  expect(liveObjects.size).toBe(0);
});

test('gives null when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativePhotoPicker.pickPhoto('camera')).toBeNull();
});

test('reports an empty file from the camera as unreadable', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Could not load the image')),
    release() {},
  });
  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toMatchObject({ code: 'photo_unreadable' });
});

test('a denied camera leaves the gallery usable', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(nativePhotoPicker.pickPhoto('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  expect(await nativePhotoPicker.pickPhoto('gallery')).toBe('2048x1536@0.8.jpeg');
});

test.each([
  ['recovers the photo that Android kept', PICKER_RESULT, '2048x1536@0.8.jpeg'],
  ['recovers nothing after an ordinary launch', null, null],
])('%s', async (_name, pendingResult, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await nativePhotoPicker.recoverPendingPhoto()).toBe(expectedUri);
});
