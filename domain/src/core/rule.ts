import type * as z from 'zod';
import type { Permission } from '../access';
import type { Change } from './change';
import type { Entity, FieldOf, Row } from './entity';
import type { Rows } from './rows';

export const operations = ['create', 'update', 'delete'] as const;
export type Operation = (typeof operations)[number];

/** What a person did, in the form in which it is queued. */
export interface Intent {
  entity: string;
  op: Operation;
  payload: Row;
}

interface Terms<Input extends Row, Field> {
  entity: Entity;
  op: Operation;
  /** With `signedIn`, `apply` decides who may do what. */
  needs: Permission | 'signedIn';
  /** Pure and synchronous. In an update, `input` lacks the fields that lost a conflict. */
  apply(change: Change, input: Input): void;
  /** A line for the list of what is waiting to sync. */
  describe?(input: Input, rows: Rows): string;
  /** Fields of an update that `apply` always gets to judge, whatever is newer. */
  neverMerged?: readonly Field[];
  /** Money changed hands, so the item cannot be discarded. */
  irrevocable?: boolean;
}

export interface Rule<
  Input extends Row = Row,
  Payload extends Row = Row,
> extends Terms<Input, string> {
  input: z.ZodType<Input>;
  with(payload: Payload): Intent;
}

export function defineRule<Input extends Row, Payload extends Row>(
  terms: { input: z.ZodType<Input, Payload> } & NoInfer<
    Terms<Input, FieldOf<Input>>
  >,
): Rule<Input, Payload> {
  return {
    ...terms,
    with: payload => ({ entity: terms.entity.name, op: terms.op, payload }),
  };
}

/** An intent whose permission and input have been checked. */
export interface Action {
  rule: Rule;
  input: Row;
  /** An update that came as the whole row. Its input is only the id, until the stored row shows what differs. */
  wholeRow?: object;
}
