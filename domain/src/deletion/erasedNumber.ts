import * as z from 'zod';
import {
  defineEntity,
  derivedId,
  field,
  serverOnly,
  type Change,
  type Rows,
} from '../core';
import { shopOf } from '../shop';

/** A hash of an erased phone number, by which a lead or text that was queued before the erasure is known. */
export const ErasedNumber = defineEntity({
  name: 'erasedNumber',
  noun: 'erased number',
  schema: z.object({ id: field.id, at: field.instant }),
  reach: serverOnly,
});

/** By then, a device that has not synced has been signed out. */
export const erasedNumberDays = 90;

const hashOf = (rows: Rows, phone: string) =>
  derivedId(shopOf(rows).id, 'erased', phone);

export function noteErasedNumber(change: Change, phone: string) {
  change.upsert(ErasedNumber, { id: hashOf(change, phone), at: change.at });
}

export const wasErasedSince = (rows: Rows, phone: string, since: string) =>
  since < (rows.find(ErasedNumber, hashOf(rows, phone))?.at ?? '');
