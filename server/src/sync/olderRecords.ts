import {
  field,
  forbidden,
  invalid,
  notFound,
  rulebook,
  type Entity,
} from '@pilotlight/domain';
import type { Response } from 'express';
import * as z from 'zod';
import { columnOf, tableOf } from '../db/tables';
import { asPerson } from '../db/transaction';
import { route, type Caller } from '../http/route';
import type { Services } from '../services';
import { idsOf, membersOf, rootsOf } from '../store';
import { RowsAsJson } from './page';

export const recordLimit = z.coerce
  .number()
  .int()
  .min(1)
  .max(2000)
  .default(100);

interface Search {
  entity: Entity;
  /** The SQL that follows `select id from table`, with its order and without a limit. */
  clauses: string;
  values: unknown[];
  limit: number;
}

/** Answers with the whole groups of the rows that a search finds, as far as the caller may see them. */
export async function sendOlderRecords(
  {
    services,
    caller,
    response,
  }: { services: Services; caller: Caller; response: Response },
  { entity, clauses, values, limit }: Search,
) {
  const records = new RowsAsJson();
  const more = await asPerson(
    services.database,
    caller,
    async sql => {
      const table = tableOf(entity);
      const { rows } = await sql.query<{ id: string }>(
        `select ${table}.id from ${table} ${clauses} limit ${limit + 1}`,
        values,
      );
      for (const roots of await rootsOf(sql, {
        entity,
        ids: rows.slice(0, limit).map(row => row.id),
      })) {
        for (const members of (await membersOf(sql, roots)).map(idsOf))
          await records.addById(sql, members);
      }
      return rows.length > limit;
    },
    { withOlderJobs: true },
  );
  response.type('json').send(`{"records":${records},"more":${more}}`);
}

export const findOlderRecords = route({
  method: 'get',
  path: '/records/:entity',
  summary:
    'Fetch records of any age, by id or by a link such as customerId, with all that travels with them',
  access: 'signedIn',
  params: z.object({ entity: field.label }),
  query: z.object({
    field: field.label.default('id'),
    value: field.id,
    limit: recordLimit,
  }),
  async handle(call) {
    const { field: name, value, limit } = call.query;
    const entity = rulebook.entityNamed(call.params.entity);
    if (!entity) throw notFound('kind of record');
    if (entity.reach(call.caller) === 'none')
      throw forbidden(`You may not see ${entity.noun} records.`);
    if (name !== 'id' && !entity.links.some(([link]) => link === name))
      throw invalid('Search by id or by a link.', 'field');
    const clauses = `where ${columnOf(name)} = $1 order by settled_at desc, id`;
    await sendOlderRecords(call, { entity, clauses, values: [value], limit });
  },
});
