import { createPhotoPicker } from '@adapters/createPhotoPicker';
import { encodePhotoWithinLimits } from '@domain/photos';

/** Returns a drawing of an inset light, at the resolution of a phone's camera. */
function drawCameraPicture() {
  const bolts = [0, 60, 120, 180, 240, 300].map(
    (angle) => `<circle cx="45" r="4" fill="#d5dbe3" transform="rotate(${angle})"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="4032" height="3024" viewBox="-80 -60 160 120">
      <rect x="-80" y="-60" width="160" height="120" fill="#3a424c"/>
      <g transform="rotate(${Math.random() * 60 - 30})">
        <circle r="53" fill="#8b95a1"/><circle r="37" fill="#aab3bf"/><circle r="31" fill="#66717f"/>
        <rect x="-20" y="-8" width="40" height="16" rx="8" fill="#fff1c2"/>${bolts.join('')}
      </g>
    </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function chooseImageFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => resolve(URL.createObjectURL(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function convertToPhoto(imageUri) {
  const image = Object.assign(new Image(), { src: imageUri });
  await image.decode();
  const jpeg = await encodePhotoWithinLimits(image, ({ width, height, quality }) => {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(image, 0, 0, width, height);
    return canvas.convertToBlob({ type: 'image/jpeg', quality });
  });
  return URL.createObjectURL(jpeg);
}

export function createPreviewPhotoPicker({ camera }) {
  return createPhotoPicker({
    requestCameraAccess: camera.requestAccess,
    pickImage: async (source) => (source === 'camera' ? drawCameraPicture() : chooseImageFile()),
    getPendingImage: async () => null,
    convertToPhoto,
  });
}
