import * as z from 'zod';
import { permissions, roles } from '../access';
import { defineEntity, everyone, field, type RowOf, type Rows } from '../core';

const capacity = field.count.max(100, 'That is too many.');

export const userFields = {
  name: field.name,
  email: field.email,
  role: z.enum(roles),
  permissions: field.listUpTo(50, z.array(z.enum(permissions))),
  capacityAM: capacity,
  capacityPM: capacity,
  active: z.boolean(),
};

export const User = defineEntity({
  name: 'user',
  noun: 'person',
  schema: z.object({
    id: field.id,
    shopId: field.id,
    ...userFields,
    /** Null once the person has deleted their account. */
    email: field.email.nullable(),
    deactivatedOn: field.day.nullable(),
    /** Tokens that carry an older version are refused. */
    accessVersion: z.int(),
    /** When each permission was last taken away, for work that was done before and arrives after. */
    revokedAt: z.partialRecord(z.enum(permissions), field.instant),
  }),
  reach: everyone,
  audited: true,
});
export type User = RowOf<typeof User>;

export const personName = (rows: Rows, id: string) =>
  rows.find(User, id)?.name ?? 'Someone';

export const personForm = z
  .object(userFields)
  .omit({ permissions: true, active: true });
