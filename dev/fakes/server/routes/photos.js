import { Buffer } from 'node:buffer';

import { array, string } from 'yup';

import { PHOTO_SIZE_LIMIT_BYTES, MAX_PHOTO_COUNT } from '@domain/photos';

import { canAccessAirport } from './airports';
import { RequestError } from '../errors';
import { requireLight } from './lights';

export const photoKeysSchema = array(string().required()).max(MAX_PHOTO_COUNT).default([]);

function findOwner(database, key) {
  return [...database.records.values()].find(({ request }) => request.photoKeys?.includes(key));
}

function requireOwner(context, key) {
  const owner = findOwner(context.database, key);
  if (!canAccessAirport(context, context.database.lights.get(owner?.lightId)?.airportId)) {
    throw new RequestError('photo_not_found', `No record names the photo key=${key}.`);
  }
  return owner;
}

/** Checks the start and end markers only; the real server decodes the picture. */
function isWholeJpeg(bytes) {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

/** The `checkRequest` of an inspection or fault. A photo key belongs to the first record that names it. */
export function checkRecordWithPhotos(context, { lightId, photoKeys }) {
  const light = requireLight(context, lightId);
  const owners = photoKeys.map((key) => findOwner(context.database, key));
  if (owners.some((owner) => owner && owner.record.userId !== context.user.id)) {
    throw new RequestError('photo_conflict', `One of photoKeys=${photoKeys} belongs to another author.`, {
      message: 'One of these photos belongs to another record.',
    });
  }
  return { light };
}

export function uploadPhoto(context, key) {
  const { database, user, body: bytes } = context;
  if (requireOwner(context, key).record.userId !== user.id) {
    throw new RequestError('not_photo_author', `Photo key=${key} belongs to another user's record.`);
  }
  if (bytes.length >= PHOTO_SIZE_LIMIT_BYTES)
    throw new RequestError('photo_too_large', `size=${bytes.length}.`);
  if (!isWholeJpeg(bytes)) throw new RequestError('invalid_photo', '`file` is not a whole JPEG.');
  const storedBytes = database.photoFiles.readPhoto(key);
  if (storedBytes && Buffer.compare(storedBytes, bytes) !== 0) {
    throw new RequestError('photo_conflict', `Photo key=${key} is stored with other content.`);
  }
  database.photoFiles.writePhoto(key, bytes);
  return { status: 200, body: { key, size: bytes.length } };
}

export function downloadPhoto(context, key) {
  requireOwner(context, key);
  const bytes = context.database.photoFiles.readPhoto(key);
  if (!bytes) throw new RequestError('photo_not_found', `Photo key=${key} has not been uploaded.`);
  return { status: 200, body: bytes };
}
