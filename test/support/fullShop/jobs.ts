import { randomUUID } from 'node:crypto';
import {
  addDayOff,
  addDays,
  addJobNote,
  addPhoto,
  editJob,
} from '@pilotlight/domain';
import type { FullShop } from '.';
import { succeeded } from '../account';
import { picture } from '../pictures';

export async function fillJobs(full: FullShop) {
  const {
    shop,
    owner,
    tech,
    colleague,
    ownJob,
    earlierJob,
    othersJob,
    plants,
  } = full;
  for (const { id: jobId } of [ownJob, earlierJob, othersJob]) {
    const photoId = randomUUID();
    const text =
      jobId === othersJob.id
        ? plants.words('a note on another’s job', 'seeAllJobs')
        : 'Pump is noisy';
    await owner.save(
      addJobNote.with({ id: randomUUID(), jobId, text }),
      addPhoto.with({ id: photoId, jobId }),
    );
    succeeded(await owner.put(`/photos/${photoId}`, picture()));
  }
  for (const { id } of [earlierJob, othersJob])
    await colleague.save(editJob.with({ id, status: 'Completed' }));
  for (const { id: userId } of [tech, colleague])
    await owner.save(
      addDayOff.with({
        id: randomUUID(),
        userId,
        date: addDays(shop.today, 9),
      }),
    );
}
