import * as z from 'zod';
import { can, permissions, type Actor, type Permission } from '../access';
import {
  defineEntity,
  defineRule,
  field,
  limits,
  notFound,
  whenChanged,
  type Change,
  type RowOf,
} from '../core';
import { Customer } from '../customers';

/** What an alert leads to. With a `recordId`, that is one record of the kind. */
export const alertTopics = [
  'job',
  'document',
  'review',
  'lead',
  'addOns',
  'handIn',
  'person',
] as const;
export type AlertTopic = (typeof alertTopics)[number];

/** All that is needed to show an alert, and all that a push carries. */
export const alertNotice = z.object({
  id: field.id,
  title: field.name,
  body: field.line,
  topic: z.enum(alertTopics),
  recordId: field.id.nullable(),
  urgent: z.boolean(),
});
export type AlertNotice = z.infer<typeof alertNotice>;

export const Alert = defineEntity({
  name: 'alert',
  noun: 'alert',
  schema: alertNotice.extend({
    /** It is for everyone with this permission, or else for one person. */
    permission: z.enum(permissions).nullable(),
    userId: field.id.nullable(),
    /** Whose details it quotes, so that they can be erased. */
    customerId: field.id.nullable(),
    readBy: z.array(field.id),
    at: field.instant,
  }),
  reach: () => 'some',
  settledOn: alert => alert.at,
});
export type Alert = RowOf<typeof Alert>;

export const isAlertFor = (alert: Alert, person: Actor) =>
  alert.permission ? can(person, alert.permission) : alert.userId === person.id;

export const hasReadAlert = (alert: Alert, personId: string) =>
  alert.readBy.includes(personId);

interface NewAlert {
  /** Alerts with the same id replace each other. Left out, each change raises its own. */
  id?: string;
  to: Permission | { userId: string };
  title: string;
  body?: string;
  topic: AlertTopic;
  recordId?: string | null;
  customerId?: string | null;
  /** It also goes by mail and text. */
  urgent?: boolean;
}

/** Any rule may call this. Only the server's run of it raises the alert. */
export function raiseAlert(
  change: Change,
  {
    id,
    to,
    title,
    body = '',
    topic,
    recordId = null,
    customerId = null,
    urgent = false,
  }: NewAlert,
) {
  if (!change.onServer) return;
  const [permission, userId] =
    typeof to === 'string' ? [to, null] : [null, to.userId];
  change.upsert(Alert, {
    id:
      id ?? change.idFor(['alert', permission, userId, topic, recordId].join()),
    title: field.clipped(title, limits.nameLength),
    body: field.clipped(body, limits.lineLength),
    topic,
    recordId,
    urgent,
    permission,
    userId,
    customerId,
    readBy: change.actor.id ? [change.actor.id] : [],
    at: change.arrivedAt,
  });
}

export function removeAlerts(
  change: Change,
  by: 'recordId' | 'userId' | 'customerId',
  id: string,
) {
  for (const alert of change.where(Alert, by, id))
    change.remove(Alert, alert.id);
}

export const readAlert = defineRule({
  entity: Alert,
  op: 'update',
  needs: 'signedIn',
  input: z.object({ id: field.id, read: z.literal(true) }),
  neverMerged: ['read'],
  describe: () => 'Read an alert',
  apply(change, { id }) {
    const alert = change.get(Alert, id);
    const readerId = change.actor.id;
    if (!readerId || !isAlertFor(alert, change.actor))
      throw notFound(Alert.noun);
    if (!hasReadAlert(alert, readerId))
      change.patch(Alert, id, { readBy: [...alert.readBy, readerId] });
  },
});

export const alertsLeaveWithTheirCustomer = whenChanged(
  Customer,
  (change, before, after) => {
    if (!before || (after && !after.erased)) return;
    removeAlerts(change, 'customerId', before.id);
  },
);
