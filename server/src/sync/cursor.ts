import { createHash } from 'node:crypto';
import { rulebook } from '@pilotlight/domain';
import type { Member } from '../db/transaction';

/** A walk, entity by entity, through the rows that changed after `from` and up to `to`. */
export interface Pass {
  from: number;
  to: number;
  entityIndex: number;
  lastSeq: number;
  lastId: string;
}

export interface Cursor {
  /** The commit up to which receipts, removals and reassignments have been sent. */
  head: number;
  token: string;
  view: string;
  /** Present while rows remain to be sent. */
  pass?: Pass;
}

export const highestId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const startPass = (from: number, to: number): Pass => ({
  from,
  to,
  entityIndex: 0,
  lastSeq: from,
  lastId: highestId,
});

const fingerprint = (value: unknown) =>
  createHash('sha256')
    .update(JSON.stringify(value))
    .digest('base64url')
    .slice(0, 8);

const shapeOfRows = fingerprint(
  rulebook.entities.map(entity => [entity.name, entity.fields]),
);

/** Differs whenever a device's rows would have to: another person, other permissions or a new release. */
export const viewOf = ({ id, role, permissions }: Member) =>
  fingerprint([id, role, permissions, shapeOfRows]);

export function encodeCursor({ head, token, view, pass }: Cursor): string {
  const position = pass
    ? [pass.from, pass.to, pass.entityIndex, pass.lastSeq, pass.lastId]
    : [];
  return [head, token, view, ...position].join('.');
}

const cursorPattern =
  /^\d{1,15}(\.[\w-]{8}){2}((\.\d{1,15}){4}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/;

export function decodeCursor(text = ''): Cursor | undefined {
  if (!cursorPattern.test(text)) return undefined;
  const [head, token = '', view = '', ...position] = text.split('.');
  const [from = 0, to = 0, entityIndex = 0, lastSeq = 0] = position.map(Number);
  const lastId = position[4];
  return {
    head: Number(head),
    token,
    view,
    pass: lastId ? { from, to, entityIndex, lastSeq, lastId } : undefined,
  };
}
