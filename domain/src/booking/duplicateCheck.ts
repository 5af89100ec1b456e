import * as z from 'zod';
import {
  conflict,
  defineEntity,
  defineRule,
  field,
  onlyWith,
  type RowOf,
  type Rows,
} from '../core';
import {
  contactDetailsOf,
  Customer,
  findLookalikes,
  type CustomerDirectory,
  type Lookalike,
} from '../customers';
import { Job } from '../jobs';
import { mergeCustomer } from './merge';

const answer = z.object({
  id: field.id,
  /** The customer who was suspected of being a duplicate. */
  duplicateId: field.id,
  existingId: field.id,
  same: z.boolean(),
});

/** Someone's answer to "Same as existing customer?". Its ids are not links, since it outlives a merged customer. */
export const DuplicateCheck = defineEntity({
  name: 'duplicateCheck',
  noun: 'duplicate check',
  schema: answer.extend({ at: field.instant }),
  reach: onlyWith('seeAllJobs'),
  // A "no" is rare, and stays so that the question does not come back.
  settledOn: check => (check.same ? check.at : null),
});
export type DuplicateCheck = RowOf<typeof DuplicateCheck>;

/** The id under which a customer lives on after any merges. */
export function survivingCustomerId(rows: Rows, customerId: string): string {
  const trail = new Set([customerId]);
  let last = customerId;
  for (const id of trail) {
    last = id;
    const merge = rows
      .where(DuplicateCheck, 'duplicateId', id)
      .find(check => check.same);
    if (merge && !rows.find(Customer, id)) trail.add(merge.existingId);
  }
  return last;
}

export const settleDuplicate = defineRule({
  entity: DuplicateCheck,
  op: 'create',
  needs: 'dispatch',
  input: answer.refine(
    check => check.duplicateId !== check.existingId,
    'Choose another customer.',
  ),
  describe({ existingId, same }, rows) {
    const name = rows.find(Customer, existingId)?.name ?? 'another';
    return same
      ? `Merged a customer into ${name}`
      : `Kept a customer apart from ${name}`;
  },
  apply(change, input) {
    // Two people may make the same merge, in either direction, before hearing of each other's.
    const duplicateId = survivingCustomerId(change, input.duplicateId);
    const existingId = survivingCustomerId(change, input.existingId);
    if (duplicateId === existingId && input.same) return;
    if (duplicateId === existingId || duplicateId !== input.duplicateId)
      throw conflict('Someone has already merged this customer.');

    change.insert(DuplicateCheck, { ...input, existingId, at: change.at });
    if (input.same)
      mergeCustomer(
        change,
        change.get(Customer, duplicateId),
        change.get(Customer, existingId),
      );
  },
});

/** Made by the booking page or a missed call, where nobody could look for them first. */
export function isSelfBooked(rows: Rows, customerId: string): boolean {
  const jobs = rows.where(Job, 'customerId', customerId);
  return jobs.length > 0 && jobs.every(job => job.source !== 'office');
}

/** The earlier customers whom this one may be, less those already ruled out. */
export function suggestedMatches(
  rows: Rows,
  directory: CustomerDirectory,
  customer: Customer,
): Lookalike[] {
  const ruledOut = [
    customer.id,
    ...rows
      .where(DuplicateCheck, 'duplicateId', customer.id)
      .map(check => check.existingId),
  ];
  return findLookalikes(
    rows,
    directory,
    contactDetailsOf(rows, customer),
  ).filter(
    ({ customer: other }) =>
      other.createdAt <= customer.createdAt && !ruledOut.includes(other.id),
  );
}
