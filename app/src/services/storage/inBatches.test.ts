import { inBatches } from './inBatches';

test('a storage that takes few keys at once still holds, gives and removes many', async () => {
  const disk = new Map();
  const few = keys => {
    if (keys.length > 3) throw new Error('too many SQL variables');
    return keys;
  };
  const storage = inBatches(
    {
      getAllKeys: async () => [...disk.keys()],
      getMany: async keys =>
        Object.fromEntries(few(keys).map(key => [key, disk.get(key)])),
      setMany: async entries =>
        few(Object.keys(entries)).forEach(key => disk.set(key, entries[key])),
      removeMany: async keys => few(keys).forEach(key => disk.delete(key)),
    },
    3,
  );
  const keys = [...'abcdefg'];
  const entries = Object.fromEntries(keys.map(key => [key, key.toUpperCase()]));

  await storage.setMany(entries);
  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys.slice(1));
  expect(await storage.getAllKeys()).toEqual(['a']);
});
