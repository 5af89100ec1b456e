import { distinct, type Entity, type SyncPage } from '@pilotlight/domain';
import { columnsOf, rowsWith, tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';
import type { Selection } from '../store';

interface Batch {
  json: string | null;
  count: number;
}

/**
 * Rows on their way to a device. PostgreSQL writes their JSON, and it is passed
 * on as text: parsing and writing it again would take longer than the query.
 */
export class RowsAsJson {
  private readonly batches = new Map<string, string[]>();

  get isEmpty() {
    return this.batches.size === 0;
  }

  /** Adds the rows of `select … from table <clauses>`, and returns how many there were. */
  add(sql: Sql, entity: Entity, clauses: string, values: unknown[]) {
    const rows = `(select ${columnsOf(entity)} from ${tableOf(entity)} ${clauses}) r`;
    return this.addFrom(sql, entity, rows, values);
  }

  addById(
    sql: Sql,
    { entity, ids }: Selection,
    upToSeq = Number.MAX_SAFE_INTEGER,
  ) {
    const rows = rowsWith(entity, 'id', columnsOf(entity), 'seq + 0 <= $2');
    return this.addFrom(sql, entity, rows, [ids, upToSeq]);
  }

  private async addFrom(
    sql: Sql,
    entity: Entity,
    rows: string,
    values: unknown[],
  ): Promise<number> {
    const text = `select string_agg(row_to_json(r)::text, ',') as json, count(*) from ${rows}`;
    const [batch] = await sql.prepared<Batch>(text, values);
    const { json, count = 0 } = batch ?? {};
    if (json)
      this.batches.set(entity.name, [
        ...(this.batches.get(entity.name) ?? []),
        json,
      ]);
    return count;
  }

  toString() {
    return `{${[...this.batches].map(([name, batches]) => `"${name}":[${batches.join()}]`).join()}}`;
  }
}

export interface Page extends Omit<
  SyncPage,
  'changes' | 'receipts' | 'serverTime'
> {
  changes: RowsAsJson;
  receipts: string[];
}

export const isUneventful = ({
  changes,
  removed,
  receipts,
  more,
  reset,
}: Page) =>
  changes.isEmpty &&
  receipts.length + Object.keys(removed).length === 0 &&
  !more &&
  !reset;

export function pageAsJson({ changes, receipts, ...rest }: Page): string {
  const envelope: Omit<SyncPage, 'changes'> = {
    ...rest,
    receipts: distinct(receipts).map(id => ({ id, status: 200 })),
    serverTime: new Date().toISOString(),
  };
  return `{"changes":${changes},${JSON.stringify(envelope).slice(1)}`;
}
