import * as z from 'zod';
import { defineEntity, field, serverOnly, type Change } from '../core';
import { shopOf } from '../shop';

/** The shop's last document number, under the shop's own id. */
export const DocumentCounter = defineEntity({
  name: 'documentCounter',
  noun: 'document counter',
  schema: z.object({ id: field.id, lastNumber: z.int() }),
  reach: serverOnly,
  tallies: ['lastNumber'],
});

/** A refused document takes its number back with it, so there are no gaps. */
export function nextDocumentNumber(change: Change): number | null {
  if (!change.onServer) return null;
  const { id } = shopOf(change);
  const lastNumber = (change.find(DocumentCounter, id)?.lastNumber ?? 0) + 1;
  return change.upsert(DocumentCounter, { id, lastNumber }).lastNumber;
}
