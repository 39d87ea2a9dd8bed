import { parseJson } from '@domain/parseJson';

/** An error's body arrives as bytes too, and must be recognised as the API's. */
function decodeErrorBody(data, _headers, status) {
  return status >= 400 ? parseJson(new TextDecoder().decode(new Uint8Array(data))) : data;
}

/** @returns {Promise<Uint8Array>} The body of a response whose content type is `mimeType`. */
export async function fetchBytes(client, { mimeType, ...config }) {
  const buffer = await client.sendRequest({
    ...config,
    responseType: 'arraybuffer',
    transformResponse: decodeErrorBody,
    isValidResponse: ({ headers }) => headers.get('content-type') === mimeType,
  });
  return new Uint8Array(buffer);
}
