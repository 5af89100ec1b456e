import {
  Address,
  Alert,
  Connection,
  Customer,
  Failure,
  Photo,
  photoExtensions,
  rulebook,
  type Actor,
  type Entity,
  type Shop,
} from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import { csvLines, csvStart, type Cell } from '../http/csv';
import { readPhotoFile } from '../photos';
import { columnFor, columnsFor, type Column } from './columns';
import { readMe } from './readMe';
import { Copy, pagesOf, selectLines, type Read } from './records';
import { openSpool } from './spool';
import { trickled } from './trickle';
import type { ZippedFile } from './zip';

/** They tell how the app is running, and nothing of the business. */
const leftOut: readonly Entity[] = [Alert, Connection, Failure];

async function* csvOf(
  columns: Column[],
  pages: Iterable<Cell[][]> | AsyncIterable<Cell[][]>,
) {
  yield csvStart + csvLines([columns.map(({ heading }) => heading)]);
  for await (const rows of pages) yield csvLines(rows);
}

const customersWithAddresses =
  'customers record left join addresses address on address.customer_id = record.id where not record.erased';

/** For one row to each address, under the headings that the import reads. */
function customerListColumns(timeZone: string): Column[] {
  const ofCustomer = (name: string) => columnFor(Customer, name, timeZone);
  const ofAddress = (name: string) => ({
    ...columnFor(Address, name, timeZone),
    sql: `address.${name}`,
  });
  return [
    ...['name', 'phones', 'email'].map(ofCustomer),
    { ...ofAddress('line'), heading: 'Address' },
    ...['lat', 'lng'].map(ofAddress),
    ...['notes', 'taxExempt', 'archived'].map(ofCustomer),
  ];
}

async function* recordsOf(
  read: Read,
  shop: Shop,
  person: Actor,
): AsyncGenerator<ZippedFile> {
  const { timezone } = shop;
  const tables = rulebook.entities
    .filter(
      entity => !leftOut.includes(entity) && entity.reach(person) !== 'none',
    )
    .map(entity => ({ entity, columns: columnsFor(entity, timezone) }));
  const listColumns = customerListColumns(timezone);
  const spool = await openSpool();
  try {
    const copy = new Copy(read, spool);
    yield {
      path: 'README.txt',
      content: trickled(readMe(shop, person), copy.make(tables)),
      asItIs: true,
    };
    const [records, list] = await copy.finish(sql =>
      selectLines(sql, listColumns, customersWithAddresses),
    );
    yield {
      path: 'customers.csv',
      content: csvOf(listColumns, [list.map(([, cells]) => cells)]),
    };
    for (const { entity, columns, pages } of records) {
      yield {
        path: `records/${tableOf(entity)}.csv`,
        content: csvOf(columns, pages),
      };
    }
  } finally {
    await spool.close();
  }
}

async function* photosOf(read: Read, shop: Shop): AsyncGenerator<ZippedFile> {
  const columns = [columnFor(Photo, 'jobId', shop.timezone)];
  for await (const lines of pagesOf(read, { entity: Photo, columns })) {
    for (const [id, [jobId]] of lines) {
      const file = await read(sql => readPhotoFile(sql, shop.id, id));
      if (!file) continue;
      const ending = photoExtensions[file.contentType];
      yield {
        path: `photos/${jobId}/${id}.${ending}`,
        content: [file.bytes],
        asItIs: true,
      };
    }
  }
}

/** Everything of the shop that this person may see. A photo never changes, so it is read only as it is sent. */
export async function* filesOf(
  read: Read,
  shop: Shop,
  person: Actor,
): AsyncGenerator<ZippedFile> {
  yield* recordsOf(read, shop, person);
  yield* photosOf(read, shop);
}
