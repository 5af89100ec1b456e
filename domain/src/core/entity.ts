import type * as z from 'zod';
import { can, type Actor, type Permission } from '../access';

export interface Row {
  id: string;
}

/** The fields of a row. Generic code, which knows only `Row`, may name any. */
export type FieldOf<R> = keyof R extends 'id' ? string : keyof R & string;

/** How much of an entity a person gets. For `some`, its row policy says which rows. */
export type Reach = 'all' | 'some' | 'none';

interface Traits<R extends Row, Field> {
  /** Its name on the wire. Its table has the same name in snake case, in the plural. */
  name: string;
  /** What people call it. */
  noun: string;
  reach(actor: Actor): Reach;
  /** The link to the row with which this one enters and leaves the working set. */
  travelsWith?: Field;
  /**
   * When the row stopped needing attention, or null while it still does. A group leaves
   * the working set once all its rows are long settled. Rows in no group always stay.
   */
  settledOn?(row: R): string | null;
  /** Groups that share this field's value stay in the working set while any of them does. */
  keptTogetherBy?: Field;
  /** Fields that win or lose a conflict together. */
  movesAsOne?: readonly Field[];
  /** Fields that only sum up other rows. A change to these alone is left out of the history. */
  tallies?: readonly Field[];
  /** The history shows new rows too, and not only changes. */
  audited?: boolean;
  /** Without `audited`, the history still tells of a deletion, with only these fields. */
  rememberedBy?: readonly Field[];
  /** Grows with the shop's age, so devices store it in many pieces. */
  directory?: boolean;
}

type RowSchema<R> = z.ZodType<R> & { shape: z.ZodRawShape };

export interface Entity<R extends Row = Row> extends Traits<R, string> {
  schema: RowSchema<R>;
  fields: readonly string[];
  links: readonly Link[];
}

export type Link = readonly [field: string, otherEnd: Entity];

export type RowOf<E> = E extends Entity<infer R> ? R : never;

type Definition<R extends Row> = {
  schema: RowSchema<R>;
} & NoInfer<
  Traits<R, FieldOf<R>> & {
    /** Fields that name another row. It must exist, and cannot be deleted while they do. */
    links?: Partial<Record<FieldOf<R>, Entity>>;
  }
>;

export function defineEntity<R extends Row>(
  definition: Definition<R>,
): Entity<R> {
  return {
    ...definition,
    fields: Object.keys(definition.schema.shape),
    links: Object.entries(definition.links ?? {}) as Link[],
  };
}

export const everyone = (): Reach => 'all';
export const serverOnly = (): Reach => 'none';

export const onlyWith =
  (permission: Permission) =>
  (actor: Actor): Reach =>
    can(actor, permission) ? 'all' : 'none';

export const ownUnless =
  (permission: Permission) =>
  (actor: Actor): Reach =>
    can(actor, permission) ? 'all' : 'some';

/** For the generic code that knows a field only by its name. */
export const valueOf = (row: object, field: string): unknown =>
  (row as Record<string, unknown>)[field];

/** The row with its declared fields and nothing else, fit to send. */
export function declaredPart<R extends Row>(entity: Entity<R>, row: R): R {
  const part: Record<string, unknown> = {};
  for (const field of entity.fields) part[field] = valueOf(row, field);
  return part as R;
}
