import { isDeepStrictEqual } from 'node:util';
import {
  declaredPart,
  valueOf,
  type Entity,
  type Occasion,
  type Outcome,
  type Row,
  type RowChange,
} from '@pilotlight/domain';
import type { Commit } from './commit';

export type Deed = Outcome & { occasion: Occasion };

const pick = (row: Row, fields: string[]) =>
  Object.fromEntries(fields.map(name => [name, valueOf(row, name)]));

function differenceOf({ entity, before, after }: RowChange) {
  if (before && after) {
    const fields = entity.fields.filter(name => {
      const [was, is] = [valueOf(before, name), valueOf(after, name)];
      return was !== is && name !== 'updatedAt' && !isDeepStrictEqual(was, is);
    });
    return (
      fields.some(name => !entity.tallies?.includes(name)) && {
        before: pick(before, fields),
        after: pick(after, fields),
      }
    );
  }
  if (before && entity.rememberedBy) {
    return { before: pick(before, ['id', ...entity.rememberedBy]) };
  }
  return (
    entity.audited && {
      before: before && declaredPart(entity, before),
      after: after && declaredPart(entity, after),
    }
  );
}

/** An address or appliance travels with nothing, but must be found by its customer after it is deleted. */
const parentIdOf = ({ travelsWith, directory }: Entity, row: object = {}) =>
  valueOf(row, travelsWith ?? (directory ? 'customerId' : ''));

function entriesOf({ changes, overruled, occasion }: Deed): object[] {
  const entries: object[] = [];
  const [user_id, at] = [occasion.actor.id, occasion.at];
  for (const change of changes) {
    const difference = differenceOf(change);
    if (!difference) continue;
    const { entity, id, before, after } = change;
    const parent_id = parentIdOf(entity, after ?? before);
    entries.push({
      entity: entity.name,
      row_id: id,
      parent_id,
      user_id,
      at,
      ...difference,
    });
  }
  if (overruled) {
    entries.push({
      entity: overruled.entity.name,
      row_id: overruled.id,
      parent_id: parentIdOf(overruled.entity, overruled.row),
      user_id,
      at,
      overruled: overruled.values,
    });
  }
  return entries;
}

export async function recordHistory(
  { sql, shopId, seq }: Commit,
  deeds: readonly Deed[],
) {
  const entries = deeds.flatMap(entriesOf);
  if (entries.length === 0) return;
  await sql.query({
    name: 'add-history',
    text: `insert into history (shop_id, seq, position, entity, row_id, parent_id, user_id, at, before, after, overruled)
           select $1, $2, ordinality, entity, row_id, parent_id, user_id, at, before, after, overruled
           from json_populate_recordset(null::history, $3) with ordinality`,
    values: [shopId, seq, JSON.stringify(entries)],
  });
}
