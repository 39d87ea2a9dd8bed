import { parseJson } from '@domain/parseJson';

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

/** An error's body arrives as bytes too, and must be recognised as the API's. */
function decodeErrorBody(data, _headers, status) {
  return status >= 400 ? parseJson(new TextDecoder().decode(new Uint8Array(data))) : data;
}

/** @returns {Promise<Uint8Array>} */
export async function fetchPhoto(client, key) {
  const buffer = await client.sendRequest({
    url: getPhotoUrl(key),
    responseType: 'arraybuffer',
    transformResponse: decodeErrorBody,
    timeout: PHOTO_TIMEOUT_MS,
    isValidResponse: ({ headers }) => headers.get('content-type') === 'image/jpeg',
  });
  return new Uint8Array(buffer);
}
