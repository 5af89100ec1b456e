import { Photo } from '@pilotlight/domain';
import { useSyncExternalStore } from 'react';
import { photosApi } from '../../../services/api/photos.api';
import { fileStash } from '../../../services/device/fileStash';
import { useWorkspace } from '../../../services/session/hooks';
import type { LocalStore } from '../../../services/sync/localStore';
import { PhotoQueue } from '../photoQueue';

const queues = new WeakMap<LocalStore, PhotoQueue>();

function queueOf(store: LocalStore) {
  const queue =
    queues.get(store) ??
    new PhotoQueue({
      personId: store.person.id,
      stash: fileStash,
      upload: photosApi.upload,
      isInOutbox: id =>
        store.state
          .get()
          .entries.some(
            ({ item }) => item.entity === Photo.name && item.payload.id === id,
          ),
    });
  queues.set(store, queue);
  return queue;
}

export const usePhotoQueue = () => queueOf(useWorkspace().store);

/** The signed-in person's photos that are on this device only. */
export function useWaitingPhotos() {
  const { state } = usePhotoQueue();
  return useSyncExternalStore(state.subscribe, state.get).waiting;
}
