import { AppError } from '@services/AppError';

/**
 * Builds the photo picker adapter from a platform's picker and image encoder.
 *
 * @param {object} platform
 * @param {() => Promise<boolean>} platform.requestCameraAccess
 * @param {(source: 'camera' | 'gallery') => Promise<string | null>} platform.pickImage Null if cancelled.
 * @param {() => Promise<string | null>} platform.getPendingImage
 * @param {(imageUri: string) => Promise<string>} platform.convertToPhoto
 */
export function createPhotoPicker({ requestCameraAccess, pickImage, getPendingImage, convertToPhoto }) {
  async function loadPhoto(getImageUri) {
    try {
      const imageUri = await getImageUri();
      return imageUri === null ? null : await convertToPhoto(imageUri);
    } catch (error) {
      throw new AppError('photo_unreadable', `Cannot load the picked image: ${error.message}`);
    }
  }

  return {
    /** Resolves with the temporary URI of an upright JPEG within the limits, or null if cancelled. */
    async pickPhoto(source) {
      // The system's gallery picker needs no permission.
      if (source === 'camera' && !(await requestCameraAccess())) {
        throw new AppError('camera_denied', 'The camera permission is not granted.');
      }
      return loadPhoto(() => pickImage(source));
    },
    /** Like `pickPhoto`, for a picture taken while Android destroyed the app behind the camera. */
    recoverPendingPhoto: () => loadPhoto(getPendingImage),
  };
}
