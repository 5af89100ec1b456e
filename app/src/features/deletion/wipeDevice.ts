import { fileStash } from '../../services/device/fileStash';
import { session } from '../../services/session';

/** Signs out, and drops the unsent work and photos of these people. Another shop's stay. */
export async function wipeDevice(personIds: string[]) {
  await session.wipe(personIds, {
    code: 'shop_deleted',
    message: 'The shop was deleted.',
  });
  for (const file of await fileStash.ids()) {
    if (personIds.some(id => file.startsWith(id))) await fileStash.remove(file);
  }
}
