import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { encodePhotoWithinLimits } from '@domain/photos';

import { createPhotoPicker } from './createPhotoPicker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getImageUri(pickerResult) {
  return pickerResult?.assets?.[0]?.uri ?? null;
}

/** The manipulator applies the EXIF rotation as it decodes, and writes no EXIF data. */
async function convertToPhoto(imageUri) {
  // A decoded picture holds tens of megabytes of native memory until it is released.
  const nativeObjects = [];

  async function renderImage(context) {
    nativeObjects.push(context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    const original = await renderImage(ImageManipulator.manipulate(imageUri));
    const file = await encodePhotoWithinLimits(original, async ({ width, height, quality }) => {
      const resized = await renderImage(ImageManipulator.manipulate(original).resize({ width, height }));
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return new File(uri);
    });
    return file.uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const nativePhotoPicker = createPhotoPicker({
  requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return getImageUri(await launchPicker(PICKER_OPTIONS));
  },
  getPendingImage: async () => getImageUri(await getPendingResultAsync()),
  convertToPhoto,
});
