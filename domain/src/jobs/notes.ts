import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  ownUnless,
  sortedBy,
  type RowOf,
  type Rows,
} from '../core';
import { demandWorkOn, leftCrewLately } from './crew';
import { Job } from './job';
import { jobTitle } from './rules';

export const jobNoteText = field.text.min(1, 'Write the note first.');

/** Notes are only ever added, so two people never overwrite each other. */
export const JobNote = defineEntity({
  name: 'jobNote',
  noun: 'note',
  schema: z.object({
    id: field.id,
    jobId: field.id,
    authorId: field.id.nullable(),
    text: jobNoteText,
    at: field.instant,
  }),
  links: { jobId: Job },
  travelsWith: 'jobId',
  settledOn: note => note.at,
  reach: ownUnless('seeAllJobs'),
});
export type JobNote = RowOf<typeof JobNote>;

/** Oldest first. */
export const notesOf = (rows: Rows, jobId: string) =>
  sortedBy(rows.where(JobNote, 'jobId', jobId), note => note.at);

const partsLead = 'Parts needed: ';

export const partsNeededNote = (parts: string) => partsLead + parts;

/** The parts that the latest such note names. */
export const partsAskedFor = (rows: Rows, jobId: string) =>
  notesOf(rows, jobId)
    .filter(note => note.text.startsWith(partsLead))
    .pop()
    ?.text.slice(partsLead.length);

export const addJobNote = defineRule({
  entity: JobNote,
  op: 'create',
  needs: 'signedIn',
  input: z.object({ id: field.id, jobId: field.id, text: jobNoteText }),
  describe: ({ jobId }, rows) => `Note on ${jobTitle(rows, jobId)}`,
  apply(change, input) {
    const job = change.get(Job, input.jobId);
    if (!leftCrewLately(change, job)) demandWorkOn(change, job);
    change.insert(JobNote, {
      ...input,
      authorId: change.actor.id,
      at: change.at,
    });
  },
});
