import * as z from 'zod';
import {
  defineEntity,
  derivedId,
  distinct,
  everyone,
  field,
  type Change,
  type RowOf,
  type Rows,
} from '../core';
import { addOnNames, Shop, shopOf, type AddOn } from '../shop';

export const serviceNames = [
  'mail',
  'phoneLine',
  'cardProcessor',
  'accounting',
  'fileStore',
  'push',
] as const;
export type ServiceName = (typeof serviceNames)[number];

export const serviceNouns: Record<ServiceName, string> = {
  mail: 'mail server',
  phoneLine: 'phone line',
  cardProcessor: 'card processor',
  accounting: 'accounting service',
  fileStore: 'file store',
  push: 'push relay',
};

/** That an outside service is set up, and how it last answered. Its address and secret stay on the server. */
export const Connection = defineEntity({
  name: 'connection',
  noun: 'connection',
  schema: z.object({
    id: field.id,
    service: z.enum(serviceNames),
    status: z.enum(['untested', 'working', 'failing']),
    problem: field.line.nullable(),
    since: field.instant,
  }),
  reach: everyone,
  audited: true,
});
export type Connection = RowOf<typeof Connection>;

export const connectionTo = (rows: Rows, service: ServiceName) =>
  rows.all(Connection).find(connection => connection.service === service);

export const switchOf = (service: ServiceName) =>
  addOnNames.find(name => name === service);

export const isSwitchedOn = (shop: Shop, addOn: AddOn) =>
  shop.addOns.includes(addOn);

export const addOnsWith = (shop: Shop, addOn: AddOn, isOn: boolean) =>
  isOn
    ? distinct([...shop.addOns, addOn])
    : shop.addOns.filter(name => name !== addOn);

/** Whether a service is set up and, if it has a switch, switched on. */
export function isConnected(rows: Rows, service: ServiceName): boolean {
  const addOn = switchOf(service);
  return (
    !!connectionTo(rows, service) &&
    (!addOn || isSwitchedOn(shopOf(rows), addOn))
  );
}

function flipSwitch(change: Change, addOn: AddOn | undefined, isOn: boolean) {
  const shop = shopOf(change);
  if (addOn)
    change.patch(Shop, shop.id, { addOns: addOnsWith(shop, addOn, isOn) });
  if (addOn === 'phoneLine') flipSwitch(change, 'missedCallTextBack', isOn);
}

export function noteConnected(change: Change, service: ServiceName) {
  if (!connectionTo(change, service))
    flipSwitch(change, switchOf(service), true);
  change.upsert(Connection, {
    id: derivedId(shopOf(change).id, 'connection', service),
    service,
    status: 'untested',
    problem: null,
    since: change.at,
  });
}

export function noteDisconnected(change: Change, service: ServiceName) {
  const connection = connectionTo(change, service);
  if (connection) change.remove(Connection, connection.id);
  flipSwitch(change, switchOf(service), false);
}

export function noteAnswer(
  change: Change,
  service: ServiceName,
  problem: string | null,
) {
  const connection = connectionTo(change, service);
  if (!connection) return;
  const status = problem ? 'failing' : 'working';
  change.patch(Connection, connection.id, {
    status,
    problem,
    since: status === connection.status ? undefined : change.at,
  });
}
