import { Directory, File, Paths } from 'expo-file-system';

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

test('moves a picked photo out of the cache directory', async () => {
  new File(Paths.cache, 'picked.jpg').write(Uint8Array.of(1, 2, 3));
  await nativeFiles.importFile(new File(Paths.cache, 'picked.jpg').uri, 'imported/a.jpg');
  expect(await nativeFiles.readBase64('imported/a.jpg')).toBe('AQID');
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

test('lists the names in a directory, without temporary files', async () => {
  await nativeFiles.writeBytes('listed/a.jpg', Uint8Array.of(1));
  expect(await nativeFiles.listDirectory('listed')).toEqual(['a.jpg']);
});

test('lists a missing directory as empty', async () => {
  expect(await nativeFiles.listDirectory('missing')).toEqual([]);
});

test('an upload body refers to the file by URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await nativeFiles.writeBytes('photos/a.jpg', Uint8Array.of(1, 2, 3));
  expect(await nativeFiles.createUploadBody('photos/a.jpg')).toMatchObject({ size: 3 });
  expect(append).toHaveBeenCalledWith('file', {
    uri: expect.stringMatching(/^file:.*\/photos\/a\.jpg$/),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('uploads a photo from the new documents directory after iOS has moved it', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await nativeFiles.writeBytes('queued.jpg', Uint8Array.of(1));
  const movedDirectory = new Directory(Paths.document, 'new-container');
  movedDirectory.create();
  new File(Paths.document, 'queued.jpg').moveSync(new File(movedDirectory, 'queued.jpg'));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  await nativeFiles.createUploadBody('queued.jpg');
  expect(append.mock.lastCall[1].uri).toMatch(/\/new-container\/queued\.jpg$/);
});
