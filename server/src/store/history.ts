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

interface Entry {
  entity: Entity;
  id: string;
  row: Row | undefined;
  occasion: Occasion;
  values: { before?: object; after?: object; overruled?: object };
}

function entriesOf({ changes, overruled, occasion }: Deed): Entry[] {
  const entries: Entry[] = [];
  for (const change of changes) {
    const { entity, id, before, after } = change;
    const values = differenceOf(change);
    if (values)
      entries.push({ entity, id, row: after ?? before, occasion, values });
  }
  if (overruled) {
    const values = { overruled: overruled.values };
    entries.push({ ...overruled, occasion, values });
  }
  return entries;
}

// Each column goes as lines of text, which PostgreSQL reads several times faster than JSON within JSON.
// None of these values can hold a line break.
const columns: [name: string, type: string, of: (entry: Entry) => unknown][] = [
  ['entity', 'text', ({ entity }) => entity.name],
  ['row_id', 'uuid', ({ id }) => id],
  ['parent_id', 'uuid', ({ entity, row }) => parentIdOf(entity, row)],
  ['user_id', 'uuid', ({ occasion }) => occasion.actor.id],
  ['at', 'timestamptz', ({ occasion }) => occasion.at],
  ['before', 'json', ({ values }) => JSON.stringify(values.before)],
  ['after', 'json', ({ values }) => JSON.stringify(values.after)],
  ['overruled', 'json', ({ values }) => JSON.stringify(values.overruled)],
];

const insertEntries = `insert into history (shop_id, seq, position, ${columns.map(([name]) => name)})
  select $1, $2, $3 + position, ${columns.map(([name, type]) => `${name}::${type}`)}
  from unnest(${columns.map((_, index) => `string_to_array($${index + 4}, chr(10), '')`)})
    with ordinality as entry (${columns.map(([name]) => name)}, position)`;

export function recordHistory(commit: Commit, deeds: readonly Deed[]) {
  const entries = deeds.flatMap(entriesOf);
  if (entries.length === 0) return;
  commit.sql.send(insertEntries, [
    commit.shopId,
    commit.seq,
    commit.historyLength,
    ...columns.map(([, , of]) => entries.map(of).join('\n')),
  ]);
  commit.historyLength += entries.length;
}
