import * as z from 'zod';
import {
  defineRule,
  demand,
  field,
  whenChanged,
  type Change,
  type Rows,
} from '../core';
import { Customer, customerName } from '../customers';
import { shopOf } from '../shop';
import { checkJob } from './checks';
import { crewOf, demandWorkOn, isOnCrew } from './crew';
import {
  bookedStatus,
  Job,
  jobFields,
  jobStatusLabels,
  type JobStatus,
} from './job';

export function jobTitle(rows: Rows, jobId: string): string {
  const customer = rows.find(Customer, rows.find(Job, jobId)?.customerId);
  return customer ? `${customer.name}’s job` : 'a job';
}

export const bookJob = defineRule({
  entity: Job,
  op: 'create',
  needs: 'dispatch',
  input: z.object({
    id: field.id,
    customerId: field.id,
    addressId: field.id,
    applianceId: jobFields.applianceId.default(null),
    billToId: jobFields.billToId.default(null),
    techId: jobFields.techId.default(null),
    helperIds: jobFields.helperIds.default([]),
    date: jobFields.date,
    window: jobFields.window,
    jobType: jobFields.jobType.optional(),
    status: jobFields.status.default('Requested'),
    isRecall: jobFields.isRecall.default(false),
    recallOfJobId: jobFields.recallOfJobId.default(null),
    problem: jobFields.problem.default(''),
    notes: jobFields.notes.default(''),
    routeOrder: jobFields.routeOrder.default(null),
    noCharge: jobFields.noCharge.default(false),
    source: z.enum(['office', 'booking', 'missedCall']).default('office'),
    deviceSeq: field.count.default(0),
  }),
  describe: ({ customerId }, rows) =>
    `New job for ${customerName(rows, customerId)}`,
  apply(change, input) {
    const job = change.insert(Job, {
      ...input,
      helperIds: input.helperIds.filter(id => id !== input.techId),
      jobType: input.jobType ?? shopOf(change).jobTypes[0] ?? 'Repair',
      status:
        input.status === 'Requested' && input.techId
          ? 'Scheduled'
          : input.status,
      isRecall: input.isRecall || input.recallOfJobId !== null,
      cancelReason: '',
      photos: [],
      billing: 'none',
      formerCrew: {},
      updatedAt: change.at,
    });
    checkJob(change, job);
  },
});

const fieldsForTheCrew = new Set([
  'status',
  'problem',
  'notes',
  'routeOrder',
  'applianceId',
  'noCharge',
]);

/** The status that follows from a change of appointment alone. */
function statusAfterMove(before: Job, moved: Job): JobStatus {
  const isRebooked =
    moved.date !== before.date || moved.window !== before.window;
  const isReassigned = moved.techId !== before.techId;
  const isBookedAnew =
    before.status === 'NeedsParts'
      ? isRebooked
      : (isRebooked || isReassigned) &&
        (before.status === 'Requested' || before.status === 'Scheduled');
  if (!isBookedAnew) return before.status;
  return bookedStatus(moved);
}

function formerCrewAfter(
  change: Change,
  before: Job,
  after: Job,
): Job['formerCrew'] {
  const leavers = crewOf(before).map(userId => [userId, change.at] as const);
  const entries = [...Object.entries(before.formerCrew), ...leavers];
  return Object.fromEntries(
    entries.filter(([userId]) => !isOnCrew(after, userId)),
  );
}

export const editJob = defineRule({
  entity: Job,
  op: 'update',
  needs: 'signedIn',
  input: field.changesTo(jobFields),
  describe({ id, status, date, routeOrder }, rows) {
    if (date) return `Moved ${jobTitle(rows, id)}`;
    if (routeOrder !== undefined) return `Reordered ${jobTitle(rows, id)}`;
    return status
      ? `Marked ${jobTitle(rows, id)} “${jobStatusLabels[status]}”`
      : `Changed ${jobTitle(rows, id)}`;
  },
  apply(change, { id, ...values }) {
    const before = change.get(Job, id);
    demandWorkOn(change, before);
    if (
      values.status === 'Canceled' ||
      Object.keys(values).some(name => !fieldsForTheCrew.has(name))
    ) {
      demand(change.actor, 'dispatch');
    }
    if (values.noCharge && !before.isRecall) {
      demand(change.actor, 'changePrices');
    }

    const wanted = { ...before, ...values };
    const isInAnotherLane =
      wanted.techId !== before.techId ||
      wanted.date !== before.date ||
      wanted.window !== before.window;
    const status = values.status ?? statusAfterMove(before, wanted);
    const isRecall = wanted.isRecall || !!values.recallOfJobId;
    checkJob(change, wanted, before);
    const changed = {
      ...values,
      helperIds: wanted.helperIds.filter(
        helperId => helperId !== wanted.techId,
      ),
      status,
      cancelReason: status === 'Canceled' ? wanted.cancelReason : '',
      isRecall,
      recallOfJobId: isRecall ? wanted.recallOfJobId : null,
      routeOrder: isInAnotherLane
        ? (values.routeOrder ?? null)
        : values.routeOrder,
      formerCrew: formerCrewAfter(change, before, wanted),
    };
    const followsTheMove = !values.status && before.status !== 'NeedsParts';
    change.patch(Job, id, changed, {
      implied: followsTheMove ? 'status' : undefined,
    });
  },
});

export const jobsLeaveWithTheirCustomer = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || after) return;
    for (const job of change.where(Job, 'customerId', before.id)) {
      change.remove(Job, job.id);
    }
    for (const job of change.where(Job, 'billToId', before.id)) {
      change.patch(Job, job.id, { billToId: null });
    }
  },
);
