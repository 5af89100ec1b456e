import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStash } from './fileStash.types';

// Holds buffers, since Safari's private windows refuse to store blobs.
const store = createStore('pilotlight-stash', 'files');
const objectUrls = new Map<string, string>();

export const fileStash: FileStash = {
  put: (id, bytes) => set(id, bytes, store),

  read: async id => (await get<ArrayBuffer>(id, store)) ?? null,

  async uri(id) {
    const bytes = await fileStash.read(id);
    if (!bytes) return null;
    const url = objectUrls.get(id) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrls.set(id, url);
    return url;
  },

  async remove(id) {
    await del(id, store);
    const url = objectUrls.get(id);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(id);
  },

  ids: () => keys<string>(store),
};
