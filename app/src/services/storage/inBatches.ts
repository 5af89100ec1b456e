import type { KeyValue } from './keyValue';

/** The same storage, never asked about more than `size` keys at once. A larger write is several transactions. */
export function inBatches(storage: KeyValue, size: number): KeyValue {
  async function eachBatch<T>(
    items: T[],
    run: (batch: T[]) => Promise<unknown>,
  ) {
    for (let from = 0; from < items.length; from += size)
      await run(items.slice(from, from + size));
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const found = {};
      await eachBatch(keys, async batch =>
        Object.assign(found, await storage.getMany(batch)),
      );
      return found;
    },
    setMany: entries =>
      eachBatch(Object.entries(entries), batch =>
        storage.setMany(Object.fromEntries(batch)),
      ),
    removeMany: keys => eachBatch(keys, batch => storage.removeMany(batch)),
  };
}
