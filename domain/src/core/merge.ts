import { valueOf, type Entity, type Row } from './entity';

/** When each field was last set. Only the server keeps these. */
export type Stamps = Record<string, string>;
export type Stamped<R extends Row = Row> = R & { stamps?: Stamps };

const sinceCreation = '*';

const stampKey = ({ movesAsOne = [] }: Entity, field: string) =>
  movesAsOne.includes(field) ? movesAsOne.join('+') : field;

export const creationStamps = (at: string): Stamps => ({ [sinceCreation]: at });

function isNewest(
  entity: Entity,
  { stamps }: Stamped,
  field: string,
  at: string,
) {
  return (
    at >= (stamps?.[stampKey(entity, field)] ?? stamps?.[sinceCreation] ?? '')
  );
}

export function restamped(
  entity: Entity,
  row: Stamped,
  fields: readonly string[],
  at: string,
): Stamps {
  const stamps = { ...row.stamps };
  for (const field of fields) {
    if (isNewest(entity, row, field, at)) stamps[stampKey(entity, field)] = at;
  }
  return stamps;
}

/** Splits an update into the fields for which it is the newest word, and the rest. */
export function mergeByField(
  entity: Entity,
  row: Stamped,
  update: Row,
  at: string,
) {
  const won: Record<string, unknown> = {};
  const lost: Record<string, unknown> = {};
  for (const field of Object.keys(update)) {
    const value = valueOf(update, field);
    if (field === 'id' || value === undefined) continue;
    (isNewest(entity, row, field, at) ? won : lost)[field] = value;
  }
  return { won, lost };
}
