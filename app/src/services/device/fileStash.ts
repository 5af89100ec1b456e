import { Directory, File, Paths } from 'expo-file-system';
import type { FileStash } from './fileStash.types';

// Not the cache folder, which the system empties when space runs low.
const folder = new Directory(Paths.document, 'stash');

function find(id: string) {
  const file = new File(folder, id);
  return file.exists ? file : undefined;
}

export const fileStash: FileStash = {
  async put(id, bytes) {
    folder.create({ idempotent: true });
    new File(folder, id).write(new Uint8Array(bytes));
  },
  read: async id => find(id)?.arrayBuffer() ?? null,
  uri: async id => find(id)?.uri ?? null,
  remove: async id => find(id)?.delete(),
  ids: async () => (folder.exists ? folder.list().map(file => file.name) : []),
};
