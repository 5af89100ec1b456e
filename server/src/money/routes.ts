import {
  periodInput,
  takingsIn,
  takingSources,
  type Entity,
  type Period,
  type Row,
  type Taking,
} from '@pilotlight/domain';
import { columnOf, selectRows } from '../db/tables';
import { asPerson, type Sql } from '../db/transaction';
import { route } from '../http/route';
import { Loader } from '../store';

export async function readTakings(sql: Sql, period: Period): Promise<Taking[]> {
  const inPeriod = new Map<Entity, Row[]>();
  for (const { entity, dayField } of takingSources) {
    const clauses = `where ${columnOf(dayField)} between $1 and $2`;
    inPeriod.set(
      entity,
      await selectRows(sql, entity, clauses, [period.from, period.to]),
    );
  }
  return new Loader(sql).settle(rows =>
    takingsIn(rows, period, entity => inPeriod.get(entity) ?? []),
  );
}

export const listTakings = route({
  method: 'get',
  path: '/money/takings',
  summary: 'List all the money that came in or went back between two days',
  access: 'seeMoney',
  query: periodInput,
  handle: async ({ caller, query, services }) => ({
    takings: await asPerson(services.database, caller, sql =>
      readTakings(sql, query),
    ),
  }),
});
