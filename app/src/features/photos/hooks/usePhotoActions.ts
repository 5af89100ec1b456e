import {
  addPhoto,
  checkedPhotoType,
  deletePhoto,
  Job,
  mayWorkOn,
  Photo,
} from '@pilotlight/domain';
import type { PhotoOutcome } from '../../../services/device/photos.shared';
import { usePerson } from '../../../services/session';
import { currentRows, newId, save } from '../../../services/sync';
import { confirm } from '../../../shared/components';
import type { WaitingPhoto } from '../photoQueue';
import { usePhotoQueue } from './usePhotoQueue';

const hasRow = ({ id }: WaitingPhoto) => !!currentRows().find(Photo, id);

export function usePhotoActions() {
  const person = usePerson();
  const queue = usePhotoQueue();
  return {
    async attach(jobId: string, outcome: PhotoOutcome) {
      if (outcome.status === 'canceled') return;
      if (outcome.status !== 'chosen') throw new Error(outcome.reason);
      for (const bytes of outcome.photos) {
        checkedPhotoType(new Uint8Array(bytes));
      }
      for (const bytes of outcome.photos) {
        const photo = { id: newId(), jobId };
        await queue.add(photo, bytes, () => save(addPhoto.with(photo)));
      }
    },

    async retry(photo: WaitingPhoto) {
      if (!hasRow(photo)) {
        await save(addPhoto.with({ id: photo.id, jobId: photo.jobId }));
      }
      await queue.retry(photo);
    },

    async remove(photo: WaitingPhoto) {
      const isSure = await confirm({
        title: 'Delete this photo?',
        message: 'It cannot be brought back.',
        confirmLabel: 'Delete photo',
        tone: 'danger',
        icon: 'trash-outline',
      });
      if (!isSure) return;
      // Someone who is off the job can still discard the copy on their own device.
      const job = currentRows().find(Job, photo.jobId);
      if (job && mayWorkOn(person, job) && hasRow(photo)) {
        await save(deletePhoto.with({ id: photo.id }));
      }
      await queue.discard(photo);
    },
  };
}
