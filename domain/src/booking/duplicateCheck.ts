import * as z from 'zod';
import {
  defineEntity,
  defineRule,
  field,
  onlyWith,
  whenChanged,
  type Entity,
  type Reaction,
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

/** Someone's answer to "Same as existing customer?". Its ids are not links, since it outlives a merged customer. */
export const DuplicateCheck = defineEntity({
  name: 'duplicateCheck',
  noun: 'duplicate check',
  schema: z.object({
    id: field.id,
    customerId: field.id,
    existingId: field.id,
    same: z.boolean(),
    at: field.instant,
  }),
  reach: onlyWith('seeAllJobs'),
  // A "no" is rare, and stays so that the question does not come back.
  settledOn: check => (check.same ? check.at : null),
});
export type DuplicateCheck = RowOf<typeof DuplicateCheck>;

/** Moves an entity's rows along when their customer is merged into another. */
export const followsMerges = (
  entity: Entity<{ id: string; customerId: string | null }>,
): Reaction =>
  whenChanged(DuplicateCheck, (change, _before, check) => {
    if (!check?.same) return;
    for (const { id } of change.where(entity, 'customerId', check.customerId))
      change.patch(entity, id, { customerId: check.existingId });
  });

/** The id under which a customer lives on after any merges. */
export function survivingCustomerId(rows: Rows, customerId: string): string {
  const trail = new Set([customerId]);
  let last = customerId;
  for (const id of trail) {
    last = id;
    const merge = rows
      .where(DuplicateCheck, 'customerId', id)
      .find(check => check.same);
    if (merge && !rows.find(Customer, id)) trail.add(merge.existingId);
  }
  return last;
}

export const settleDuplicate = defineRule({
  entity: DuplicateCheck,
  op: 'create',
  needs: 'dispatch',
  input: z
    .object({
      id: field.id,
      customerId: field.id,
      existingId: field.id,
      same: z.boolean(),
    })
    .refine(
      check => check.customerId !== check.existingId,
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
    const customerId = survivingCustomerId(change, input.customerId);
    const existingId = survivingCustomerId(change, input.existingId);
    if (customerId === existingId) return;
    change.insert(DuplicateCheck, { ...input, existingId, at: change.at });
    if (input.same)
      mergeCustomer(
        change,
        change.get(Customer, input.customerId),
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
      .where(DuplicateCheck, 'customerId', customer.id)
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
