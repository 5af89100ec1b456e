import {
  Overlay,
  RowSet,
  type Entity,
  type FieldOf,
  type Row,
  type Rows,
} from '@pilotlight/domain';
import { columnOf, columnsOf, tableOf } from '../db/tables';
import { valuesOf, type Sql } from '../db/transaction';

const wholeTable = '*';

interface Lookup {
  entity: Entity;
  field: string;
  asked: Set<string>;
  wanted: string[];
}

/**
 * Lets synchronous rules read from the database. A read of something not yet loaded finds
 * nothing and is noted. `settle` then loads all that was noted in one query. If any of it
 * exists, the rules run again, and only the run that missed nothing counts.
 */
export class Loader implements Rows {
  private readonly rows = new RowSet();
  private readonly shelved = new WeakSet<Row>();
  private readonly lookups = new Map<Entity, Map<string, Lookup>>();

  constructor(private readonly sql: Sql) {}

  find<R extends Row>(entity: Entity<R>, id: string | null | undefined) {
    const row = this.rows.find(entity, id);
    if (id && !row) this.want(entity, 'id', id);
    return row;
  }

  where<R extends Row>(entity: Entity<R>, field: FieldOf<R>, value: string) {
    const parent = entity.links.find(([name]) => name === field)?.[1];
    if (!parent || !this.isKnownAbsent(parent, value))
      this.want(entity, field, value);
    return this.rows.where(entity, field, value);
  }

  all<R extends Row>(entity: Entity<R>) {
    this.want(entity, wholeTable, wholeTable);
    return this.rows.all(entity);
  }

  /** Whether this row, as loaded, had left the working set. */
  isShelved(entity: Entity, id: unknown): boolean {
    const row = typeof id === 'string' && this.rows.find(entity, id);
    return !!row && this.shelved.has(row);
  }

  async settle<T>(run: (rows: Overlay) => T): Promise<T> {
    await this.load();
    for (;;) {
      let outcome: () => T;
      try {
        const result = run(new Overlay(this));
        outcome = () => result;
      } catch (error) {
        outcome = () => {
          throw error;
        };
      }
      if (!(await this.load())) return outcome();
    }
  }

  /** A row that is noted but not loaded counts too: if it exists, there will be another run. */
  private isKnownAbsent(entity: Entity, id: string) {
    return (
      this.lookup(entity, 'id').asked.has(id) && !this.rows.find(entity, id)
    );
  }

  private lookup(entity: Entity, field: string): Lookup {
    let byField = this.lookups.get(entity);
    if (!byField) this.lookups.set(entity, (byField = new Map()));
    let lookup = byField.get(field);
    if (!lookup)
      byField.set(
        field,
        (lookup = { entity, field, asked: new Set(), wanted: [] }),
      );
    return lookup;
  }

  private want(entity: Entity, field: string, value: string) {
    const { asked, wanted } = this.lookup(entity, field);
    if (asked.has(value)) return;
    asked.add(value);
    wanted.push(value);
  }

  private pending(): Lookup[] {
    return [...this.lookups.values()].flatMap(byField =>
      [...byField.values()].filter(lookup => lookup.wanted.length > 0),
    );
  }

  /** Returns whether it found any row that it did not have. */
  private async load(): Promise<boolean> {
    const lookups = this.pending();
    const values: string[][] = [];
    const queries = lookups.map(({ entity, field, wanted }) => {
      const keys = wanted.splice(0);
      const table = tableOf(entity);
      const rows = `select ${columnsOf(entity)}, stamps, seq from ${table}`;
      if (field === wholeTable) return `select json_agg(r) from (${rows}) r`;
      // One index probe for each id. Given `= any (…)`, the planner may read the whole shop instead.
      return field === 'id' || field.endsWith('Id')
        ? `select json_agg(r) from unnest($${values.push(keys)}::uuid[]) as wanted (value),
           lateral (${rows} where ${table}.${columnOf(field)} = wanted.value offset 0) r`
        : `select json_agg(r) from (${rows} where ${columnOf(field)} = any ($${values.push(keys)})) r`;
    });
    const results = await valuesOf<(Row & { seq: number })[] | null>(
      this.sql,
      queries,
      values,
    );
    let isNew = false;
    lookups.forEach(({ entity }, index) => {
      for (const { seq, ...row } of results[index] ?? []) {
        if (this.rows.find(entity, row.id)) continue;
        this.rows.put(entity, row);
        if (seq === 0) this.shelved.add(row);
        isNew = true;
      }
    });
    return isNew;
  }
}
