import * as z from 'zod';
import { raiseAlert } from '../alerts';
import {
  defineEntity,
  defineRule,
  field,
  onlyWith,
  type Change,
  type RowOf,
} from '../core';
import { serviceNames, serviceNouns } from './connection';

/** Background work for an outside service, given up after its last try. */
export const Failure = defineEntity({
  name: 'failure',
  noun: 'failed delivery',
  schema: z.object({
    id: field.id,
    service: z.enum(serviceNames),
    summary: field.line,
    problem: field.line,
    /** The task and its data, with which it can be queued again. */
    task: field.name,
    data: z.record(z.string(), z.string()),
    retrying: z.boolean(),
    at: field.instant,
  }),
  reach: onlyWith('manageShop'),
});
export type Failure = RowOf<typeof Failure>;

export function noteFailure(
  change: Change,
  failure: Omit<Failure, 'retrying' | 'at'>,
) {
  // One outage can fail hundreds of deliveries, and deserves one alert.
  if (change.where(Failure, 'service', failure.service).length === 0) {
    raiseAlert(change, {
      to: 'manageShop',
      topic: 'addOns',
      title: `Something did not reach the ${serviceNouns[failure.service]}`,
      body: failure.problem,
    });
  }
  change.upsert(Failure, { ...failure, retrying: false, at: change.at });
}

export function clearFailure(change: Change, id: string) {
  if (change.find(Failure, id)) change.remove(Failure, id);
}

export const retryFailure = defineRule({
  entity: Failure,
  op: 'update',
  needs: 'manageShop',
  input: z.object({ id: field.id, retrying: z.literal(true) }),
  neverMerged: ['retrying'],
  describe: () => 'Retried a failed delivery',
  apply(change, { id, retrying }) {
    change.patch(Failure, id, { retrying });
  },
});

export const dismissFailure = defineRule({
  entity: Failure,
  op: 'delete',
  needs: 'manageShop',
  input: field.onlyId,
  describe: () => 'Dismissed a failed delivery',
  apply: (change, { id }) => clearFailure(change, id),
});
