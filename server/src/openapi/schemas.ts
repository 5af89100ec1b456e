import {
  capitalized,
  field,
  limits,
  outboxItemInput,
  rulebook,
  User,
  type Entity,
  type Rule,
} from '@pilotlight/domain';
import * as z from 'zod';

export const rowName = (entity: Entity) => capitalized(entity.name);
export const payloadName = ({ entity, op }: Rule) =>
  rowName(entity) + capitalized(op);

const rows = new Map(
  rulebook.entities.map((entity): [Entity, z.ZodType] => [
    entity,
    z.object(entity.schema.shape).meta({ id: rowName(entity) }),
  ]),
);

export const rowSchemas = [...rows.values()];

const rowsByEntity = z
  .object(
    Object.fromEntries(
      [...rows].map(([{ name }, row]) => [name, z.array(row).optional()]),
    ),
  )
  .meta({ id: 'RowsByEntity' });

const itemFor = (rule: Rule) =>
  outboxItemInput.extend({
    entity: z.literal(rule.entity.name),
    op: z.literal(rule.op),
    payload: rule.input.meta({
      id: payloadName(rule),
      description:
        rule.needs === 'signedIn'
          ? 'Who may do this depends on the record.'
          : `Needs the permission ${rule.needs}.`,
    }),
  });

/** The outbox checks each item by its rule, so the route's own schema says nothing of them. */
export const bodies: Record<string, z.ZodType> = {
  'post /outbox': z.object({
    items: z.array(z.union(rulebook.rules.map(itemFor))).max(limits.batchItems),
  }),
};

const problem = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Problem' });

export const refusal = z.object({ error: problem }).meta({ id: 'Refusal' });

const user = rows.get(User) ?? User.schema;
const signedIn = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user })
  .meta({ id: 'SignedIn' });

/** The answers that another program needs in order to sign in, write and sync. */
export const answers: Record<string, z.ZodType> = {
  'post /auth/signup': signedIn,
  'post /auth/login': signedIn,
  'post /auth/refresh': signedIn,
  'post /users': z.object({ user }),
  'patch /users/:id': z.object({ user }),
  'post /outbox': z.object({
    results: z.array(
      z.object({
        id: z.string().nullable(),
        status: z.int(),
        error: problem.optional(),
      }),
    ),
  }),
  'get /sync': z.object({
    changes: rowsByEntity,
    removed: z.record(z.string(), z.array(field.id)),
    receipts: z.array(z.object({ id: field.id, status: z.int() })),
    cursor: z.string(),
    more: z.boolean(),
    reset: z.boolean(),
    serverTime: field.instant,
  }),
  'get /records/:entity': z.object({
    records: rowsByEntity,
    more: z.boolean(),
  }),
};
