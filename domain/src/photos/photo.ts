import * as z from 'zod';
import { can, type Actor } from '../access';
import {
  defineEntity,
  defineRule,
  field,
  forbidden,
  invalid,
  ownUnless,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { demandWorkOn, Job, jobTitle, leftCrewLately } from '../jobs';
import { photoLimits } from './file';

/** Who took a photo, and when. Its bytes travel apart, so that they hold up nothing. */
export const Photo = defineEntity({
  name: 'photo',
  noun: 'photo',
  schema: z.object({
    id: field.id,
    jobId: field.id,
    authorId: field.id.nullable(),
    at: field.instant,
    /** The server has its bytes. */
    uploaded: z.boolean(),
  }),
  links: { jobId: Job },
  travelsWith: 'jobId',
  settledOn: photo => photo.at,
  reach: ownUnless('seeAllJobs'),
});
export type Photo = RowOf<typeof Photo>;

export const addPhoto = defineRule({
  entity: Photo,
  op: 'create',
  needs: 'signedIn',
  input: z.object({ id: field.id, jobId: field.id }),
  describe: ({ jobId }, rows) => `Photo on ${jobTitle(rows, jobId)}`,
  apply(change, input) {
    const job = change.get(Job, input.jobId);
    if (!leftCrewLately(change, job)) demandWorkOn(change, job);
    if (job.photos.length >= photoLimits.perJob) {
      throw invalid(
        `A job holds at most ${photoLimits.perJob} photos. Delete one first.`,
      );
    }
    change.insert(Photo, {
      ...input,
      authorId: change.actor.id,
      at: change.at,
      uploaded: false,
    });
  },
});

export const mayDeletePhoto = (actor: Actor, photo: Photo) =>
  photo.authorId === actor.id || can(actor, 'dispatch');

export const deletePhoto = defineRule({
  entity: Photo,
  op: 'delete',
  needs: 'signedIn',
  input: field.onlyId,
  describe: () => 'Deleted a photo',
  apply(change, { id }) {
    const photo = change.get(Photo, id);
    demandWorkOn(change, change.get(Job, photo.jobId));
    if (!mayDeletePhoto(change.actor, photo)) {
      throw forbidden(
        'Only the office, or whoever took a photo, can delete it.',
      );
    }
    change.remove(Photo, id);
  },
});

/** Notes that a photo's bytes have come. It gives false if they had before: a photo is never replaced. */
export function receivePhoto(change: Change, id: string): boolean {
  const photo = change.get(Photo, id);
  if (photo.authorId !== change.actor.id) {
    throw forbidden('Only whoever took a photo can upload it.');
  }
  change.patch(Photo, id, { uploaded: true });
  return !photo.uploaded;
}

export const jobsListTheirPhotos = whenChanged(
  Photo,
  (change, before, after) => {
    const photo = after ?? before;
    const job = change.find(Job, photo?.jobId);
    if (!photo || !job || (before && after)) return;
    const others = job.photos.filter(id => id !== photo.id);
    change.patch(Job, job.id, {
      photos: after ? [...others, photo.id] : others,
    });
  },
);
