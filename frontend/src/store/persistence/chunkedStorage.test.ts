import {
  createMemoryStorage,
  createRecordingStorage,
} from '@gablebid/dev/testing/device/memoryStorage';

import { createChunkedStorage } from './chunkedStorage';

test("restores a value larger than Android's row limit", async () => {
  const storage = createChunkedStorage(createMemoryStorage());
  const value = '屋根'.repeat(600_000);

  await storage.writeValue('key', value);

  expect((await storage.readValue('key')) === value).toBe(true);
});

test('keeps an emoji that lies on a chunk boundary', async () => {
  const storage = createChunkedStorage(createMemoryStorage());
  const value = `a${'🏠'.repeat(300_000)}`;

  await storage.writeValue('key', value);

  expect((await storage.readValue('key')) === value).toBe(true);
});

test('keeps the previous value when a write does not fit', async () => {
  const rows = createMemoryStorage({ maxTotalBytes: 700_000 });
  const storage = createChunkedStorage(rows);
  await storage.writeValue('key', 'previous');

  await expect(storage.writeValue('key', 'a'.repeat(900_000))).rejects.toThrow();

  expect(await createChunkedStorage(rows).readValue('key')).toBe('previous');
});

test('restores one whole value after a kill between any two rows of a write', async () => {
  const rows = createRecordingStorage();
  const storage = createChunkedStorage(rows);
  const values = ['a'.repeat(1_100_000), 'b'.repeat(600_000), 'c'.repeat(1_100_000)];
  for (const value of values) await storage.writeValue('key', value);

  const restoredValues = await Promise.all(
    rows.snapshots.map((snapshot) => createChunkedStorage(snapshot).readValue('key')),
  );

  const valueIndexes = restoredValues.map((value) => [null, ...values].indexOf(value));
  expect([...new Set(valueIndexes)]).toEqual([0, 1, 2, 3]);
});

test('removes the chunks of the previous value', async () => {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage(rows);
  await storage.writeValue('key', 'a'.repeat(900_000));

  await storage.writeValue('key', 'short');

  expect(await rows.getAllKeys()).toHaveLength(2);
});
