import type { Entity } from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import { valuesOf, type Sql } from '../db/transaction';
import type { Cell } from '../http/csv';
import type { Column } from './columns';
import type { Spool } from './spool';

/** One short transaction as the caller. None is open while the download waits for a slow client. */
export type Read = <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;

export const pageRows = 1000;

export interface Table {
  entity: Entity;
  columns: Column[];
}

type Line = [id: string, cells: Cell[]];

/** `source` is what follows `from`, and calls its table `record`. */
export async function selectLines(
  sql: Sql,
  columns: Column[],
  source: string,
  values: unknown[] = [],
) {
  const { rows } = await sql.query<unknown[]>({
    text: `select record.id, ${columns.map(column => column.sql).join()} from ${source} order by record.id`,
    values,
    rowMode: 'array',
  });
  return rows.map(([id, ...row]): Line => [
    String(id),
    columns.map((column, index) => column.cell(row[index])),
  ]);
}

/** Walks a table in order of id. */
export async function* pagesOf(read: Read, { entity, columns }: Table) {
  for (let after: unknown[] = []; ;) {
    const source = `(select * from ${tableOf(entity)} ${after.length > 0 ? 'where id > $1' : ''} order by id limit ${pageRows}) record`;
    const values = after;
    const lines = await read(sql => selectLines(sql, columns, source, values));
    yield lines;
    if (lines.length < pageRows) return;
    after = [lines.at(-1)?.[0]];
  }
}

async function changesSince(sql: Sql, { entity, columns }: Table, seq: number) {
  const fresh = await selectLines(
    sql,
    columns,
    `${tableOf(entity)} record where record.seq > 0 and record.seq > $1`,
    [seq],
  );
  const { rows: removed } = await sql.query<{ id: string }>(
    'select unnest(ids) as id from removals where entity = $1 and seq > $2',
    [entity.name, seq],
  );
  const stale = [...fresh.map(([id]) => id), ...removed.map(({ id }) => id)];
  return { fresh, stale: new Set(stale) };
}

async function* corrected(
  pages: (() => Promise<Line[]>)[],
  { fresh, stale }: Awaited<ReturnType<typeof changesSince>>,
) {
  for (const page of pages)
    yield (await page()).flatMap(([id, cells]) =>
      stale.has(id) ? [] : [cells],
    );
  yield fresh.map(([, cells]) => cells);
}

/**
 * Reads tables as they stand at one moment, with no long transaction, which on the embedded
 * database would stop every shop. It copies them a page at a time, and then one last transaction
 * reads whatever changed meanwhile.
 */
export class Copy {
  private startSeq = 0;
  private readonly pages = new Map<Table, (() => Promise<Line[]>)[]>();

  constructor(
    private readonly read: Read,
    private readonly spool: Spool,
  ) {}

  /** Pauses after each page. */
  async *make(tables: readonly Table[]): AsyncGenerator<void> {
    [this.startSeq = 0] = await this.read(sql =>
      valuesOf<number>(sql, ['select coalesce(max(seq), 0) from commits']),
    );
    for (const table of tables) {
      const pages = [];
      for await (const lines of pagesOf(this.read, table)) {
        pages.push(await this.spool.keep(lines));
        yield;
      }
      this.pages.set(table, pages);
    }
  }

  /** `alongside` runs in the last transaction too. */
  finish<T>(alongside: (sql: Sql) => Promise<T>) {
    return this.read(async sql => {
      const records = [];
      for (const [table, pages] of this.pages) {
        const changes = await changesSince(sql, table, this.startSeq);
        records.push({ ...table, pages: corrected(pages, changes) });
      }
      return [records, await alongside(sql)] as const;
    });
  }
}
