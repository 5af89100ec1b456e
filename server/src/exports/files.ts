import {
  Address,
  Alert,
  Connection,
  Customer,
  Failure,
  photoExtensions,
  rulebook,
  type Actor,
  type Entity,
  type Shop,
} from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';
import { csvLines, csvStart } from '../http/csv';
import { readPhotoFile } from '../photos';
import { columnFor, columnsFor, type Column } from './columns';
import { readMe } from './readMe';
import type { ZippedFile } from './zip';

/** One short transaction as the caller. None is open while the download waits for a slow client. */
export type Read = <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;

export const pageRows = 1000;

/** They tell how the app is running, and nothing of the business. */
const leftOut: readonly Entity[] = [Alert, Connection, Failure];

interface Source {
  table: string;
  where?: string;
  /** May give several rows for a record. */
  join?: string;
}

/** Walks a table in order of id. Each row is its id, and then the selected values. */
async function* pagesOf(
  read: Read,
  { table, where = 'true', join = '' }: Source,
  selected: string[],
) {
  for (let after: unknown[] = []; ;) {
    const text = `select record.id, ${selected.join()}
      from (select * from ${table} where ${where} ${after.length > 0 ? 'and id > $1' : ''} order by id limit ${pageRows}) record
      ${join} order by record.id`;
    const values = after;
    const { rows } = await read(sql =>
      sql.query<unknown[]>({ text, values, rowMode: 'array' }),
    );
    yield rows;
    if (rows.length < pageRows) return;
    after = [rows.at(-1)?.[0]];
  }
}

async function* csvOf(read: Read, source: Source, columns: Column[]) {
  yield csvStart + csvLines([columns.map(({ heading }) => heading)]);
  for await (const rows of pagesOf(
    read,
    source,
    columns.map(({ sql }) => sql),
  )) {
    yield csvLines(
      rows.map(row =>
        columns.map((column, index) => column.cell(row[index + 1])),
      ),
    );
  }
}

/** One row for each address, under the headings that the import reads. */
function customerList(read: Read, timeZone: string) {
  const ofAddress = (name: string) => ({
    ...columnFor(Address, name, timeZone),
    sql: `address.${name}`,
  });
  return csvOf(
    read,
    {
      table: tableOf(Customer),
      where: 'not erased',
      join: 'left join addresses address on address.customer_id = record.id',
    },
    [
      ...['name', 'phones', 'email'].map(name =>
        columnFor(Customer, name, timeZone),
      ),
      { ...ofAddress('line'), heading: 'Address' },
      ...['lat', 'lng'].map(ofAddress),
      ...['notes', 'taxExempt', 'archived'].map(name =>
        columnFor(Customer, name, timeZone),
      ),
    ],
  );
}

async function* photosOf(
  read: Read,
  shopId: string,
): AsyncGenerator<ZippedFile> {
  for await (const rows of pagesOf(
    read,
    { table: 'photos', where: 'uploaded' },
    ['job_id'],
  )) {
    for (const [id, jobId] of rows) {
      const file = await read(sql => readPhotoFile(sql, shopId, String(id)));
      if (!file) continue;
      const ending = photoExtensions[file.contentType];
      yield {
        path: `photos/${jobId}/${id}.${ending}`,
        content: [file.bytes],
        isCompressed: true,
      };
    }
  }
}

/** Everything of the shop that this person may see. Each file is read only as it is sent. */
export async function* filesOf(
  read: Read,
  shop: Shop,
  person: Actor,
): AsyncGenerator<ZippedFile> {
  const entities = rulebook.entities.filter(
    entity => !leftOut.includes(entity) && entity.reach(person) !== 'none',
  );
  yield { path: 'README.txt', content: [readMe(shop, person)] };
  yield { path: 'customers.csv', content: customerList(read, shop.timezone) };
  for (const entity of entities) {
    const table = tableOf(entity);
    yield {
      path: `records/${table}.csv`,
      content: csvOf(read, { table }, columnsFor(entity, shop.timezone)),
    };
  }
  yield* photosOf(read, shop.id);
}
