import { fetchBytes } from './fetchBytes';

// Enough for 2 MB at 100 kbit/s.
const PHOTO_TIMEOUT_MS = 180_000;

function getPhotoUrl(key) {
  return `/photos/${encodeURIComponent(key)}`;
}

export function uploadPhoto(client, { key, formData }) {
  return client.sendRequest({
    method: 'put',
    url: getPhotoUrl(key),
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PHOTO_TIMEOUT_MS,
    isValidResponse: ({ data }) => data?.key === key,
  });
}

export function fetchPhoto(client, key) {
  return fetchBytes(client, { url: getPhotoUrl(key), mimeType: 'image/jpeg', timeout: PHOTO_TIMEOUT_MS });
}
