import {
  changesOf,
  clearFailure,
  derivedId,
  Failure,
  noteFailure,
  type ServiceName,
} from '@pilotlight/domain';
import type { TaskDefinition } from '../db/tasks';
import type { Written } from '../feature';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { isWorthRetrying, notConnected, problemOf } from './errors';
import { gatewaysOf, type Gateways } from './gatewaysOf';
import { connectedServices } from './settings';

const serviceBehind: Record<keyof Gateways, ServiceName> = {
  mail: 'mail',
  texts: 'phoneLine',
  cards: 'cardProcessor',
  accounting: 'accounting',
  files: 'fileStore',
  push: 'push',
};

/** Ids only, since it is kept for as long as a failure is. */
type Parcel<Key extends string> = Record<Key | 'shopId', string>;

export type Delivery<Key extends string = never> = TaskDefinition<
  Parcel<Key>,
  Services
>;

interface Terms<Key extends string, Through extends keyof Gateways> {
  name: string;
  through: Through;
  /** The ids that it is queued with, beside the shop's. */
  ids: readonly Key[];
  /** What an owner sees in the list of failures. */
  summary: string;
  deliver(
    gateway: NonNullable<Gateways[Through]>,
    parcel: Parcel<Key>,
    services: Services,
  ): Promise<void>;
}

/** Background work for an outside service: retried for about an hour, then shown to owners with Retry. */
export function defineDelivery<
  Key extends string,
  Through extends keyof Gateways,
>({
  name,
  through,
  ids,
  summary,
  deliver,
}: Terms<Key, Through>): Delivery<Key> {
  const service = serviceBehind[through];
  const failureIdOf = (parcel: Parcel<Key>) =>
    derivedId(name, ...ids.map(key => parcel[key]));

  const onGiveUp = (
    parcel: Parcel<Key>,
    { writer }: Services,
    error: unknown,
  ) =>
    writer.change(onBehalfOf(parcel.shopId), change =>
      noteFailure(change, {
        id: failureIdOf(parcel),
        service,
        summary,
        problem: problemOf(error),
        task: name,
        data: Object.fromEntries(ids.map(key => [key, parcel[key]])),
      }),
    );

  return {
    name,
    retryLimit: 9,
    onGiveUp,
    async run(parcel, services) {
      const hasFailedBefore = 'failureId' in parcel;
      try {
        const gateway = (await gatewaysOf(services, parcel.shopId))[through];
        if (gateway) await deliver(gateway, parcel, services);
        else if (hasFailedBefore) throw notConnected(service);
      } catch (error) {
        if (!hasFailedBefore && isWorthRetrying(error)) throw error;
        // Whoever pressed Retry is waiting to hear, so that gets one try.
        return onGiveUp(parcel, services, error);
      }
      if (hasFailedBefore)
        await services.writer.change(onBehalfOf(parcel.shopId), change =>
          clearFailure(change, failureIdOf(parcel)),
        );
    },
  };
}

export async function queueIfConnected(
  { sql, shopId, services }: Written,
  service: ServiceName,
  due: readonly { delivery: Delivery<'id'>; id: string }[],
) {
  if (due.length === 0) return;
  if (!(await connectedServices(sql, shopId)).includes(service)) return;
  for (const { delivery, id } of due)
    await services.tasks.queue(sql, delivery, { shopId, id });
}

/** Queues again those of these deliveries for which an owner has just pressed Retry. */
export async function queueRetries(
  { sql, shopId, changes, services }: Written,
  deliveries: readonly Delivery[],
) {
  for (const { before, after } of changesOf(Failure, changes)) {
    if (!after?.retrying || before?.retrying) continue;
    const delivery = deliveries.find(({ name }) => name === after.task);
    const parcel = { ...after.data, shopId, failureId: after.id };
    if (delivery) await services.tasks.queue(sql, delivery, parcel);
  }
}
