import { BYTES_PER_MEGABYTE } from '@gablebid/domain';
import { sumBy } from 'es-toolkit';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const ANDROID_ROW_BYTES = 2 * BYTES_PER_MEGABYTE;
// As raised by frontend/plugins/withAsyncStorageSize.js.
const ANDROID_TOTAL_BYTES = 100 * BYTES_PER_MEGABYTE;

/** AsyncStorage as on Android: UTF-8 rows, a row limit that fails reads and a total limit that fails writes. */
export function createMemoryStorage({ maxTotalBytes = ANDROID_TOTAL_BYTES } = {}): KeyValueStorage {
  const rows = new Map<string, Buffer>();
  return {
    async getItem(key) {
      const row = rows.get(key);
      if (row && row.length > ANDROID_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return row?.toString() ?? null;
    },
    async setItem(key, value) {
      const row = Buffer.from(value);
      const otherBytes =
        sumBy([...rows.values()], ({ length }) => length) - (rows.get(key)?.length ?? 0);
      if (otherBytes + row.length > maxTotalBytes) throw new Error('database or disk is full');
      rows.set(key, row);
    },
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  };
}
