import {
  Overlay,
  RowSet,
  sumOf,
  type Entity,
  type FieldOf,
  type Row,
  type Rows,
} from '@pilotlight/domain';
import { columnOf, columnsOf, rowsWith, tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';

const wholeTable = '*';

interface Lookup {
  entity: Entity;
  field: string;
  asked: Set<string>;
  wanted: string[];
}

type StoredRow = Row & { seq: number };

interface Answer {
  found: StoredRow[] | null;
}

/**
 * Lets synchronous rules read from the database. A read of something not yet loaded finds
 * nothing and is noted. `settle` then loads all that was noted in one round trip. If any of it
 * exists, the rules run again, and only the run that missed nothing counts.
 */
export class Loader implements Rows {
  private readonly rows = new RowSet();
  private readonly shelved = new WeakSet<Row>();
  private readonly lookups = new Map<Entity, Map<string, Lookup>>();
  private unanswered = 0;
  private lastLoad = Promise.resolve(false);

  /** Rows that the commit `underWay` has written are left out: this is the shop as it was before. */
  constructor(
    private readonly sql: Sql,
    private readonly underWay?: number,
  ) {}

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
  isShelved(row: Row): boolean {
    return this.shelved.has(row);
  }

  async settle<T>(run: (rows: Overlay) => T): Promise<T> {
    for (;;) {
      // A run must not take a row that is on its way for one that does not exist.
      while (this.unanswered > 0) await this.load();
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
  isKnownAbsent(entity: Entity, id: string) {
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
    if (wanted.push(value) === 1) this.unanswered++;
  }

  private pending(): Lookup[] {
    return [...this.lookups.values()].flatMap(byField =>
      [...byField.values()].filter(lookup => lookup.wanted.length > 0),
    );
  }

  /** Fetches all that was noted, and returns whether it found any row that it did not have. */
  load(): Promise<boolean> {
    const answers = this.pending().map(async lookup => {
      const [answer] = await this.ask(lookup);
      return { entity: lookup.entity, found: answer?.found ?? [] };
    });
    // In turn, so that a later load cannot hide a new row from this one.
    this.lastLoad = Promise.all([Promise.all(answers), this.lastLoad]).then(
      ([all]) =>
        sumOf(all, ({ entity, found }) => this.takeIn(entity, found)) > 0,
    );
    return this.lastLoad;
  }

  private takeIn(entity: Entity, found: StoredRow[]): number {
    this.unanswered--;
    let count = 0;
    for (const { seq, ...row } of found) {
      if (seq === this.underWay || this.rows.find(entity, row.id)) continue;
      this.rows.put(entity, row);
      if (seq === 0) this.shelved.add(row);
      count++;
    }
    return count;
  }

  private async ask({ entity, field, wanted }: Lookup): Promise<Answer[]> {
    const keys = [wanted.splice(0)];
    const columns = `${columnsOf(entity)}, stamps, seq`;
    const rows = `select ${columns} from ${tableOf(entity)}`;
    const found = 'select json_agg(r) as found from';
    if (field === wholeTable) return this.sql.prepared(`${found} (${rows}) r`);
    if (field === 'id' || field.endsWith('Id'))
      return this.sql.prepared(
        `${found} ${rowsWith(entity, field, columns)}`,
        keys,
      );
    // Planned each time, because the best way to these rows depends on the values.
    const text = `${found} (${rows} where ${columnOf(field)} = any ($1)) r`;
    return (await this.sql.query<Answer>(text, keys)).rows;
  }
}
