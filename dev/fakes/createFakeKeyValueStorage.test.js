import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';

test('a value over 2 MB can be written but not read', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.multiSet([['lights', 'x'.repeat(2_100_000)]]);
  await expect(storage.multiGet(['lights'])).rejects.toThrow('Row too big to fit into CursorWindow');
});

test('a batch that exceeds the database size stores nothing', async () => {
  const storage = createFakeKeyValueStorage({ maxTotalBytes: 10 });
  await expect(
    storage.multiSet([
      ['a', '1234'],
      ['b', '12345'],
    ]),
  ).rejects.toThrow('SQLITE_FULL');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a replaced value frees its space', async () => {
  const storage = createFakeKeyValueStorage({ maxTotalBytes: 10 });
  await storage.multiSet([['a', '123456789']]);
  await storage.multiSet([['a', '987654321']]);
  expect(await storage.multiGet(['a'])).toEqual([['a', '987654321']]);
});
