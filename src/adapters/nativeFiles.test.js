import { File } from 'expo-file-system';

import { nativeFiles } from './nativeFiles';

// Runs the library's JavaScript over the in-memory native module that it ships for Jest.
jest.unmock('expo-file-system');

afterEach(() => jest.restoreAllMocks());

test('reads a missing file as null', async () => {
  expect(await nativeFiles.readText('missing.json')).toBeNull();
});

test('creates the parent directories of a file', async () => {
  await nativeFiles.writeText('airports/1/plan.json', 'Zürich');
  expect(await nativeFiles.readText('airports/1/plan.json')).toBe('Zürich');
});

test('replaces an existing file', async () => {
  await nativeFiles.writeText('plan.json', 'first');
  await nativeFiles.writeText('plan.json', 'second');
  expect(await nativeFiles.readText('plan.json')).toBe('second');
});

test('keeps the previous contents when a write fails', async () => {
  await nativeFiles.writeText('plan.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(nativeFiles.writeText('plan.json', 'second')).rejects.toThrow('No space left on device');
  expect(await nativeFiles.readText('plan.json')).toBe('first');
});

test.each(['airports/2/plan.json', 'airports'])('deletes a file through the path %j', async (path) => {
  await nativeFiles.writeText('airports/2/plan.json', '{}');
  await nativeFiles.deletePath(path);
  expect(await nativeFiles.readText('airports/2/plan.json')).toBeNull();
});

test('ignores the deletion of a missing path', async () => {
  await expect(nativeFiles.deletePath('missing')).resolves.toBeUndefined();
});
