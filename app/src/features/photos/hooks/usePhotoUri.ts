import type { Photo } from '@pilotlight/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isTemporary } from '../../../services/api';
import { photosApi } from '../../../services/api/photos.api';
import { useOnline } from '../../../services/sync';
import { usePhotoQueue, useWaitingPhotos } from './usePhotoQueue';

const asDataUri = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** A photo's picture, or why there is none. A downloaded one stays in memory, so none outlives a sign-out. */
export function usePhotoUri(photo: Photo) {
  const queue = usePhotoQueue();
  const online = useOnline();
  const isWaiting = useWaitingPhotos().some(({ id }) => id === photo.id);
  const { data, isError } = useQuery({
    queryKey: ['photo', photo.id, isWaiting],
    queryFn: async ({ signal }) =>
      isWaiting
        ? queue.uriOf(photo)
        : asDataUri(await photosApi.download(photo.id, signal)),
    enabled: isWaiting || (photo.uploaded && online),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: (failures, error) => failures < 2 && isTemporary(error),
  });

  function absence() {
    if (isError) return 'Could not load';
    if (isWaiting) return null;
    if (!photo.uploaded) return 'Not sent yet';
    return online ? null : 'Needs signal';
  }
  return { uri: data, isWaiting, absence: absence() };
}
