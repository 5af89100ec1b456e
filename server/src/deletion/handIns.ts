import {
  HandIn,
  rulebook,
  withoutErased,
  type HandedInItem,
  type OutboxItem,
} from '@pilotlight/domain';
import type { Sql } from '../db/transaction';
import { Loader } from '../store';

const withoutDetails = (line: HandedInItem): HandedInItem => ({
  ...line,
  summary: 'A change to a record that was erased or deleted',
  particulars: [],
  problem: line.problem && 'It was not applied.',
});

/** Takes erased customers out of the work that was handed in, all of it or one lot. Call it alongside a write. */
export async function censorHandIns(sql: Sql, onlyId?: string) {
  await sql.query('set local role pilotlight_shop');
  const { rows: held } = await sql.query<{
    id: string;
    items: string;
    outcome: string | null;
  }>(
    'select id, items, outcome from hand_in_items where id = coalesce($1, id)',
    [onlyId],
  );
  const loader = new Loader(sql);
  for (const handIn of held) {
    const items = JSON.parse(handIn.items) as OutboxItem[];
    const kept = await loader.settle(rows => {
      const from = rows.find(HandIn, handIn.id);
      return from
        ? withoutErased(items, { ...from, id: from.userId }, rulebook, rows)
        : items;
    });
    if (kept.every((item, index) => item === items[index])) continue;

    const outcome =
      handIn.outcome &&
      (JSON.parse(handIn.outcome) as HandedInItem[]).map((line, index) =>
        kept[index] === items[index] ? line : withoutDetails(line),
      );
    await sql.query(
      'update hand_in_items set items = $2, outcome = $3 where id = $1',
      [handIn.id, JSON.stringify(kept), outcome && JSON.stringify(outcome)],
    );
  }
  await sql.query('set local role none');
}
