import type { Entity, FieldOf, Row, Rows } from '../core';
import type { HistoryAction, HistoryKind, Particular } from './entry';

export interface Happening<R extends Row = Row> {
  action: HistoryAction;
  /** Null when no person of the shop did it. */
  userId: string | null;
  /** The whole row: today's values, under those of this change. */
  row: R;
  before: Partial<R>;
  after: Partial<R>;
  /** What the row is called. */
  name: string;
  rows: Rows;
}

interface Terms<R extends Row, Field extends string> {
  kind: HistoryKind;
  name?(row: R, rows: Rows): string;
  /** Its name as the value of another record's field, where that differs. */
  shortName?(row: R): string;
  /** The deed, where "added", "changed" or "removed" and the name would say it poorly. */
  deed?(happening: Happening<R>): string | false | undefined;
  /** It only follows from another change, which is told instead. */
  isDerived?(happening: Happening<R>): boolean;
  /** Fields that follow from others, or that only the program cares about. */
  untold?: readonly Field[];
  /** The fields worth telling of a new or deleted row. Left out, it is all that are filled. */
  essentials?: readonly Field[];
  labels?: Partial<Record<Field, string>>;
  /** Words for values that do not read well by their field's name and type alone. */
  spell?(values: Partial<R>): Partial<Record<Field, string | false | null>>;
  /** More to tell, beyond one line for each field. */
  particulars?(happening: Happening<R>): Particular[];
}

/** How the history speaks of one entity. An entity without one is told by its noun and field names. */
export interface Narrator<R extends Row = Row> extends Terms<R, string> {
  entity: Entity<R>;
}

export function narrate<R extends Row>(
  entity: Entity<R>,
  terms: NoInfer<Terms<R, FieldOf<R>>>,
): Narrator<R> {
  return { entity, ...terms } as Narrator<R>;
}
