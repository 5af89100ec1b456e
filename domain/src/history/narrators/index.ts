import { Failure } from '../../addons';
import { Alert } from '../../alerts';
import {
  serverOnly,
  valueOf,
  type Entity,
  type Row,
  type Rows,
} from '../../core';
import { Photo } from '../../photos';
import { Conversation, TextMessage } from '../../texts';
import type { Narrator } from '../narrator';
import { goodsNarrators } from './goods';
import { moneyNarrators } from './money';
import { payNarrators } from './pay';
import { shopNarrators } from './shop';
import { workNarrators } from './work';

const narrators = [
  ...workNarrators,
  ...moneyNarrators,
  ...goodsNarrators,
  ...payNarrators,
  ...shopNarrators,
];

/** These change as things are delivered and read, which is nobody's decision. */
const bookkeeping: Entity[] = [
  Alert,
  Conversation,
  Failure,
  Photo,
  TextMessage,
];

export const isToldInHistory = (entity: Entity) =>
  entity.reach !== serverOnly && !bookkeeping.includes(entity);

export const narratorOf = (entity: Entity): Narrator =>
  narrators.find(narrator => narrator.entity === entity) ?? {
    entity,
    kind: 'other',
  };

export const anyOne = ({ noun }: Entity) =>
  `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;

/** What a record is called within a sentence. */
export function recordName(entity: Entity, row: Row, rows: Rows): string {
  const name = valueOf(row, 'name');
  return (
    narratorOf(entity).name?.(row, rows) ??
    (typeof name === 'string' ? `the ${entity.noun} “${name}”` : anyOne(entity))
  );
}
