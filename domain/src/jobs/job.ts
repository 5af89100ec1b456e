import * as z from 'zod';
import { defineEntity, distinct, field, ownUnless, type RowOf } from '../core';
import { Address, Appliance, Customer } from '../customers';
import { formatDay, formatSpan } from '../dates';
import { User } from '../people';
import type { Shop } from '../shop';

export const arrivalWindows = ['AM', 'PM'] as const;
export type ArrivalWindow = (typeof arrivalWindows)[number];

export const arrivalWindowLabels: Record<ArrivalWindow, string> = {
  AM: 'Morning',
  PM: 'Afternoon',
};

export const jobStatuses = [
  'Requested',
  'Scheduled',
  'EnRoute',
  'InProgress',
  'NeedsParts',
  'Completed',
  'Canceled',
] as const;
export type JobStatus = (typeof jobStatuses)[number];

export const jobStatusLabels: Record<JobStatus, string> = {
  Requested: 'Requested',
  Scheduled: 'Scheduled',
  EnRoute: 'On the way',
  InProgress: 'In progress',
  NeedsParts: 'Needs parts',
  Completed: 'Completed',
  Canceled: 'Canceled',
};

export const jobFields = {
  addressId: field.id,
  applianceId: field.id.nullable(),
  /** Another customer who pays, such as a landlord. */
  billToId: field.id.nullable(),
  techId: field.id.nullable(),
  helperIds: field
    .listUpTo(10, z.array(field.id), 'A job takes at most 10 helpers.')
    .overwrite(distinct),
  date: field.day,
  window: z.enum(arrivalWindows),
  jobType: field.name,
  status: z.enum(jobStatuses),
  cancelReason: field.line,
  isRecall: z.boolean(),
  recallOfJobId: field.id.nullable(),
  problem: field.text,
  notes: field.text,
  routeOrder: field.count.nullable(),
  /** Finished with nothing to invoice. */
  noCharge: z.boolean(),
};

export const Job = defineEntity({
  name: 'job',
  noun: 'job',
  schema: z.object({
    id: field.id,
    customerId: field.id,
    ...jobFields,
    source: z.enum(['office', 'booking', 'missedCall']),
    photos: z.array(field.id),
    /** How far its paperwork has come, for people who may not see the paperwork itself. */
    billing: z.enum(['none', 'drafted', 'invoiced']),
    /** When each person was taken off the job, for their work that is still on its way. */
    formerCrew: z.record(field.id, field.instant),
    deviceSeq: field.count,
    updatedAt: field.instant,
  }),
  links: {
    customerId: Customer,
    billToId: Customer,
    addressId: Address,
    applianceId: Appliance,
    techId: User,
  },
  reach: ownUnless('seeAllJobs'),
  movesAsOne: ['techId', 'date', 'window'],
  keptTogetherBy: 'applianceId',
  settledOn: job => (isFinished(job) && !awaitsInvoice(job) ? job.date : null),
  tallies: ['billing', 'photos'],
  audited: true,
});
export type Job = RowOf<typeof Job>;

export type Appointment = Pick<Job, 'techId' | 'date' | 'window'>;

export function isFinished(job: { status: JobStatus }): boolean {
  return job.status === 'Completed' || job.status === 'Canceled';
}

export const isUnderWay = ({ status }: Pick<Job, 'status'>) =>
  status === 'EnRoute' || status === 'InProgress';

export const isStillToDo = (job: Job) =>
  job.status === 'Scheduled' || isUnderWay(job);

export const bookedStatus = ({ techId }: Appointment): JobStatus =>
  techId ? 'Scheduled' : 'Requested';

const wasBegun = ({ status }: Job) =>
  status !== 'Scheduled' && status !== 'Requested';

/** Sort keys. Jobs that have no place yet come last in their lane, and of those, the ones still to begin. */
export const laneOrder = [
  (job: Job) => job.routeOrder ?? Infinity,
  (job: Job) => (wasBegun(job) ? Number(isUnderWay(job)) : 2),
  (job: Job) => job.id,
];

export const payerIdOf = (job: Job) => job.billToId ?? job.customerId;

export function awaitsInvoice(job: {
  status: JobStatus;
  billing: string;
  noCharge: boolean;
}): boolean {
  return (
    job.status === 'Completed' && job.billing !== 'invoiced' && !job.noCharge
  );
}

/** `Tomorrow, 8–12` */
export function formatAppointment(
  { date, window }: Omit<Appointment, 'techId'>,
  shop: Shop,
  today: string,
): string {
  return `${formatDay(date, today)}, ${formatSpan(shop.windows[window])}`;
}
