import { createMemoryStorage } from '@gablebid/dev/testing/device/memoryStorage';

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

test('keeps the previous value when a write is interrupted', async () => {
  const rows = createMemoryStorage({ maxTotalBytes: 700_000 });
  const storage = createChunkedStorage(rows);
  await storage.writeValue('key', 'previous');

  await expect(storage.writeValue('key', 'a'.repeat(900_000))).rejects.toThrow();

  expect(await createChunkedStorage(rows).readValue('key')).toBe('previous');
});

test('removes the chunks of the previous value', async () => {
  const rows = createMemoryStorage();
  const storage = createChunkedStorage(rows);
  await storage.writeValue('key', 'a'.repeat(900_000));

  await storage.writeValue('key', 'short');

  expect(await rows.getAllKeys()).toHaveLength(2);
});
