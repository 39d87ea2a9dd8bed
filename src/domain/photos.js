export const MAX_PHOTO_COUNT = 5;

export const PHOTO_SIZE_LIMIT_BYTES = 2_000_000;

// Best first. Only a very noisy picture, such as one taken at night, needs more than the first.
const JPEG_ENCODINGS = [
  { maxSidePx: 2048, quality: 0.8 },
  { maxSidePx: 2048, quality: 0.6 },
  { maxSidePx: 2048, quality: 0.4 },
  { maxSidePx: 1536, quality: 0.4 },
  { maxSidePx: 1024, quality: 0.4 },
];

/**
 * Encodes a picture at the best quality that is under the size limit. It is never enlarged.
 *
 * @template {{size: number}} Jpeg
 * @param {{width: number, height: number}} dimensions Of the upright picture, in pixels.
 * @param {(options: {width: number, height: number, quality: number}) => Promise<Jpeg>} encodeJpeg
 * @returns {Promise<Jpeg>}
 */
export async function encodePhotoWithinLimits({ width, height }, encodeJpeg) {
  for (const { maxSidePx, quality } of JPEG_ENCODINGS) {
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    const scaleSide = (sidePx) => Math.max(1, Math.round(sidePx * scale));
    const jpeg = await encodeJpeg({ width: scaleSide(width), height: scaleSide(height), quality });
    if (jpeg.size > 0 && jpeg.size < PHOTO_SIZE_LIMIT_BYTES) return jpeg;
  }
  throw new Error(`Every encoding is empty or too large: width=${width}, height=${height}`);
}
